import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Score } from "@/lib/study/statistics";
import { ScoreRing } from "./ScoreRing";

interface ScoreHeaderProps {
  score: Score;
  title: string;
  subtitle?: string;
}

export function ScoreHeader({ score, title, subtitle }: ScoreHeaderProps): ReactElement {
  return (
    <View className="items-center pt-5 pb-2">
      <ScoreRing score={score} />
      <Text className="pt-3 text-center" role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text className="text-center" tone="muted-foreground" variant="caption">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
