import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { formatWeekday } from "@/lib/study/format";
import type { ForecastDay } from "@/lib/study/statistics";
import { formatCount } from "@/lib/terms/format-count";

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

export function ReviewForecast({ days }: { days: readonly ForecastDay[] }): ReactElement {
  const maxCount = Math.max(1, ...days.map(({ reviewCount }) => reviewCount));
  return (
    <Surface className="gap-3 py-4">
      <Text className="px-4" role="heading" variant="strong">
        Reviews in the next 7 days
      </Text>
      <View className="flex-row items-end px-2">
        {days.map(({ date, reviewCount }, dayIndex) => {
          const isToday = dayIndex === 0;
          const dayName = isToday ? "Today" : formatWeekday(date);
          const height = Math.max((MAX_BAR_HEIGHT * reviewCount) / maxCount, MIN_BAR_HEIGHT);
          return (
            <View
              accessible
              aria-label={`${dayName}: ${formatCount(reviewCount, "review")}`}
              className={cx("items-center gap-1", isToday ? "min-w-[14%] px-1" : "flex-1")}
              key={date}
            >
              <Text maxFontSizeMultiplier={1.2} variant="label">
                {reviewCount}
              </Text>
              <View
                className={cx(
                  "w-6 rounded-[5px]",
                  reviewCount > 0 ? "bg-primary" : "bg-border",
                  reviewCount > 0 && !isToday && "opacity-45"
                )}
                style={{ height }}
              />
              <Text
                maxFontSizeMultiplier={1.2}
                tone={isToday ? "primary" : "muted-foreground"}
                variant={isToday ? "label" : "caption"}
              >
                {dayName}
              </Text>
            </View>
          );
        })}
      </View>
    </Surface>
  );
}
