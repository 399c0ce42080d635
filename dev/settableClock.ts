import { addDays } from "date-fns/addDays";
import type { Clock } from "@/services/types";

export interface SettableClock extends Clock {
  setTime(time: Date): void;
  advanceDays(dayCount: number): void;
}

/** With fixedTime, the clock stands still until it is set. Without, it runs with the device's. */
export function createSettableClock(fixedTime?: Date): SettableClock {
  const getBaseTime = (): number => fixedTime?.getTime() ?? Date.now();
  let offsetMs = 0;

  const now = (): Date => new Date(getBaseTime() + offsetMs);
  const setTime = (time: Date): void => {
    offsetMs = time.getTime() - getBaseTime();
  };
  return { now, setTime, advanceDays: (dayCount) => setTime(addDays(now(), dayCount)) };
}
