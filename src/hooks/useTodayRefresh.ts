import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import { servicesAtom } from "@/lib/store/services";
import { todayAtom } from "@/lib/store/today";
import { getMillisecondsUntilMidnight } from "@/lib/study/local-date";

/** Refreshes todayAtom at local midnight and on each return to the foreground. */
export function useTodayRefresh(): void {
  const { clock } = useAtomValue(servicesAtom);
  const refreshToday = useSetAtom(todayAtom);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refreshAndSchedule = (): void => {
      clearTimeout(timer);
      refreshToday();
      timer = setTimeout(refreshAndSchedule, getMillisecondsUntilMidnight(clock.now()));
    };
    refreshAndSchedule();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") {
        refreshAndSchedule();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, refreshToday]);
}
