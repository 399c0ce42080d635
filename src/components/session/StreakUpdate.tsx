import { cx } from "class-variance-authority";
import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TitleBlock } from "@/components/ui/title-block";
import type { SessionSummary } from "@/lib/store/session";
import { hasStudiedToday, MIN_STREAK_ANSWER_COUNT } from "@/lib/study/streak";

function describeStreakChange({ session, date, previousStreak, streak }: SessionSummary): string {
  if (!hasStudiedToday(streak, date)) {
    return `A day counts when you finish a session of ${MIN_STREAK_ANSWER_COUNT} or more answers. This one had ${session.answers.length}.`;
  }
  if (hasStudiedToday(previousStreak, date)) {
    return `Today was already counted · your best is ${streak.best}`;
  }
  if (streak.current === 1) {
    return "Come back tomorrow to make it two";
  }
  const bestText =
    streak.best > previousStreak.best ? "your best yet" : `your best is ${streak.best}`;
  return `Up from ${previousStreak.current} · ${bestText}`;
}

export function StreakUpdate({ summary }: { summary: SessionSummary }): ReactElement {
  const isCounted = hasStudiedToday(summary.streak, summary.date);
  return (
    <View
      accessible
      className={cx(
        "flex-row items-center gap-3 rounded-surface border px-4 py-3",
        isCounted ? "border-warning/30 bg-warning-soft" : "border-border bg-surface"
      )}
    >
      <Icon icon={Flame} size={26} tone={isCounted ? "warning" : "muted-foreground"} />
      <TitleBlock subtitle={describeStreakChange(summary)}>
        <Text variant="strong">
          {isCounted ? `${summary.streak.current}-day streak` : "Today has not counted yet"}
        </Text>
      </TitleBlock>
    </View>
  );
}
