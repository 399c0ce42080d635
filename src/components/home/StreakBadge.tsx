import { cx } from "class-variance-authority";
import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useColorToken } from "@/hooks/useColorToken";
import { formatCount } from "@/lib/terms/format-count";

interface StreakBadgeProps {
  dayCount: number;
  /** Fills the flame. */
  isTodayCounted: boolean;
}

export function StreakBadge({ dayCount, isTodayCounted }: StreakBadgeProps): ReactElement {
  const tone = dayCount > 0 ? "warning" : "muted-foreground";
  const color = useColorToken(tone);
  const label = formatCount(dayCount, "day");
  return (
    <View
      accessible
      aria-label={`Streak: ${label}${isTodayCounted ? ", today included" : ""}`}
      className={cx(
        "flex-row items-center gap-1.5 rounded-full border px-3 py-1.5",
        dayCount > 0 ? "border-warning/25 bg-warning-soft" : "border-border bg-muted"
      )}
    >
      <Flame color={color} fill={isTodayCounted ? color : "none"} size={16} />
      <Text maxFontSizeMultiplier={1.4} tone={tone} variant="strong">
        {label}
      </Text>
    </View>
  );
}
