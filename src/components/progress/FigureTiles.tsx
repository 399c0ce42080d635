import type { ReactElement } from "react";
import { View } from "react-native";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { formatAccuracy } from "@/lib/study/format";
import type { Score, StateCounts } from "@/lib/study/statistics";

interface FigureTilesProps {
  stateCounts: StateCounts;
  score: Score;
}

export function FigureTiles({ stateCounts, score }: FigureTilesProps): ReactElement {
  const figures = [
    { label: "Mastered", value: stateCounts.mastered },
    { label: "Learning", value: stateCounts.learning },
    { label: "Accuracy", value: formatAccuracy(score) },
  ];
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }) => (
        <Surface
          accessible
          aria-label={`${label}: ${value}`}
          className="flex-1 py-3 pl-3"
          key={label}
        >
          <Text maxFontSizeMultiplier={1.25} tone="muted-foreground" variant="caption">
            {label}
          </Text>
          <Text maxFontSizeMultiplier={1} variant="title">
            {value}
          </Text>
        </Surface>
      ))}
    </View>
  );
}
