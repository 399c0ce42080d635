import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SceneThumbnail } from "@/components/artwork/SceneThumbnail";
import { ListRow } from "@/components/ui/list-row";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { CATEGORIES_BY_ID } from "@/content/categories";
import { useTerms } from "@/hooks/useTerms";
import { formatAccuracy } from "@/lib/study/format";
import { type CategoryScore, getAccuracyPercent, isWeakScore } from "@/lib/study/statistics";

const THUMBNAIL_SIZE = 48;

function CategoryRow({ score }: { score: CategoryScore }): ReactElement {
  const navigation = useNavigation();
  const { formatText } = useTerms();
  const { id, name, configurationId } = CATEGORIES_BY_ID[score.categoryId];
  const reportedTone = isWeakScore(score) ? "warning" : "foreground";
  return (
    <ListRow
      leading={
        <SceneThumbnail
          height={THUMBNAIL_SIZE}
          scene={{ kind: "vessel", configurationId, timeOfDay: "night", bearingDegrees: 0 }}
          width={THUMBNAIL_SIZE}
        />
      }
      onPress={() => navigation.navigate("Category", { categoryId: id })}
      subtitle={
        score.attempts > 0 ? `${score.correct} of ${score.attempts} correct` : "Not started"
      }
      title={formatText(name)}
      trailing={
        <Text
          maxFontSizeMultiplier={1.3}
          tone={getAccuracyPercent(score) === null ? "muted-foreground" : reportedTone}
          variant="strong"
        >
          {formatAccuracy(score)}
        </Text>
      }
    />
  );
}

export function CategoryTable({ scores }: { scores: readonly CategoryScore[] }): ReactElement {
  return (
    <ListSurface>
      {scores.map((score) => (
        <CategoryRow key={score.categoryId} score={score} />
      ))}
    </ListSurface>
  );
}
