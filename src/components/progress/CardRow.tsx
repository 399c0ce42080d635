import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SceneThumbnail } from "@/components/artwork/SceneThumbnail";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Card } from "@/content/types";
import { useTerms } from "@/hooks/useTerms";
import { getCardThumbnailScene } from "@/lib/cards/scenes";
import { formatDueDate } from "@/lib/study/format";
import { MAX_BOX } from "@/lib/study/scheduling";
import type { CardProgress, LocalDate } from "@/lib/study/types";

const THUMBNAIL_SIZE = 72;
const BOX_NUMBERS = Array.from({ length: MAX_BOX }, (_, boxIndex) => boxIndex + 1);

function BoxMeter({ progress }: { progress: CardProgress }): ReactElement {
  const fillClassName = progress.state === "mastered" ? "bg-success" : "bg-primary";
  return (
    <View className="flex-row gap-[3px]">
      {BOX_NUMBERS.map((box) => (
        <View
          className={cx("size-1.5 rounded-full", box <= progress.box ? fillClassName : "bg-border")}
          key={box}
        />
      ))}
    </View>
  );
}

interface CardRowProps {
  card: Card;
  progress: CardProgress | undefined;
  today: LocalDate;
  onPress: () => void;
}

export function CardRow({ card, progress, today, onPress }: CardRowProps): ReactElement {
  const { getTerm } = useTerms();
  const isAnswered = progress !== undefined && progress.state !== "new";
  return (
    <Touchable
      accessibilityHint="Opens the rule"
      className="flex-row items-center gap-3 rounded-surface border border-border bg-surface p-3"
      onPress={onPress}
      testID="card-row"
    >
      <SceneThumbnail
        height={THUMBNAIL_SIZE}
        scene={getCardThumbnailScene(card)}
        width={THUMBNAIL_SIZE}
      />
      <View className="flex-1 gap-0.5">
        <Text tone="muted-foreground" variant="caption">
          {getTerm(card.questionKey)}
        </Text>
        <Text variant="strong">{getTerm(card.answerTermKey)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {isAnswered && <BoxMeter progress={progress} />}
          <Text tone="muted-foreground" variant="caption">
            {isAnswered
              ? `Box ${progress.box} · ${formatDueDate(progress.dueAt, today)}`
              : "Box 0 · New"}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
