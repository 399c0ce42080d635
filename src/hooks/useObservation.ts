import { useMemo, useState } from "react";
import type { Observation } from "@/lib/colregs/identify";
import type { TimeOfDay } from "@/lib/colregs/types";
import {
  buildObservation,
  MAX_ENTRY_COUNT,
  type ObservationKey,
} from "@/lib/reference/observation";

export interface ObservationEntry {
  observation: Observation;
  entryCount: number;
  setTimeOfDay: (timeOfDay: TimeOfDay) => void;
  addKey: (key: ObservationKey) => void;
  removeLastKey: () => void;
  clearKeys: () => void;
}

/** Holds the keys pressed on Identify, in a separate list for each timeOfDay. */
export function useObservation(): ObservationEntry {
  const [timeOfDay, setTimeOfDay] = useState<TimeOfDay>("night");
  const [keysByTime, setKeysByTime] = useState<Record<TimeOfDay, ObservationKey[]>>({
    night: [],
    day: [],
  });
  const keys = keysByTime[timeOfDay];
  const observation = useMemo(() => buildObservation(timeOfDay, keys), [timeOfDay, keys]);
  const updateKeys = (update: (previousKeys: ObservationKey[]) => ObservationKey[]): void =>
    setKeysByTime((previous) => ({ ...previous, [timeOfDay]: update(previous[timeOfDay]) }));
  return {
    observation,
    entryCount: keys.length,
    setTimeOfDay,
    addKey: (key) => updateKeys((previousKeys) => [...previousKeys, key].slice(0, MAX_ENTRY_COUNT)),
    removeLastKey: () => updateKeys((previousKeys) => previousKeys.slice(0, -1)),
    clearKeys: () => updateKeys(() => []),
  };
}
