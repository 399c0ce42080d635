import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { CATEGORIES_BY_ID } from "@/content/categories";
import { useTerms } from "@/hooks/useTerms";
import { type CategoryScore, isWeakScore } from "@/lib/study/statistics";

export function CategoryScoreList({ scores }: { scores: readonly CategoryScore[] }): ReactElement {
  const { formatText } = useTerms();
  return (
    <Section title="By category">
      <ListSurface>
        {scores.map((score) => {
          const name = formatText(CATEGORIES_BY_ID[score.categoryId].name);
          return (
            <View
              accessible
              aria-label={`${name}: ${score.correct} of ${score.attempts} correct`}
              className="min-h-13 flex-row items-center gap-3 px-4 py-2"
              key={score.categoryId}
            >
              <Text className="flex-1">{name}</Text>
              <ProgressBar
                className="w-1/4"
                fraction={score.correct / score.attempts}
                tone={isWeakScore(score) ? "warning" : "primary"}
              />
              <Text
                className="min-w-10 text-right tabular-nums"
                tone="muted-foreground"
                variant="caption"
              >
                {`${score.correct}/${score.attempts}`}
              </Text>
            </View>
          );
        })}
      </ListSurface>
    </Section>
  );
}
