import { useAtomValue } from "jotai";
import Timer from "lucide-react-native/icons/timer";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { servicesAtom } from "@/lib/store/services";
import { getElapsedSeconds } from "@/lib/study/exam";
import { formatDuration } from "@/lib/study/format";

/** Shorter than a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 500;

export function ElapsedTime({ startedAt }: { startedAt: Date }): ReactElement {
  const { clock } = useAtomValue(servicesAtom);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(getElapsedSeconds(startedAt, clock.now())),
      POLL_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [clock, startedAt]);
  const duration = formatDuration(elapsedSeconds);
  return (
    <View
      accessible
      aria-label={`Elapsed time ${duration}`}
      className="flex-row items-center gap-1 rounded-full bg-muted px-2.5 py-1"
    >
      <Icon icon={Timer} size={14} tone="muted-foreground" />
      <Text className="tabular-nums" maxFontSizeMultiplier={1.4} variant="label">
        {duration}
      </Text>
    </View>
  );
}
