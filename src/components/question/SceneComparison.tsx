import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DescribedThumbnail } from "@/components/artwork/DescribedThumbnail";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTerms } from "@/hooks/useTerms";
import { getComparisonScene } from "@/lib/cards/compare";
import type { Question } from "@/lib/cards/question";

const COLUMN_GAP = 12;

interface AnswerCaptionProps {
  termKey: string;
  isCorrect: boolean;
}

function AnswerCaption({ termKey, isCorrect }: AnswerCaptionProps): ReactElement {
  const { getTerm } = useTerms();
  const tone = isCorrect ? "success" : "destructive";
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={isCorrect ? CircleCheck : CircleX} size={16} tone={tone} />
        <Text className="flex-1" tone={tone} variant="label">
          {isCorrect ? "Right answer" : "You chose"}
        </Text>
      </View>
      <Text variant="medium">{getTerm(termKey)}</Text>
    </View>
  );
}

interface SceneComparisonProps {
  question: Question;
  selectedKey: string;
  width: number;
}

/**
 * The picture of a missed question beside the vessel of the selected option, from the same
 * bearing. Where that option describes no vessel, the two answers stand beside the one picture.
 */
export function SceneComparison({
  question: { card, scene },
  selectedKey,
  width,
}: SceneComparisonProps): ReactElement {
  const selectedScene = getComparisonScene(scene, selectedKey);
  const pictureSize = Math.floor((width - COLUMN_GAP) / 2);
  const pictureProps = { width: pictureSize, height: pictureSize, isRevealed: true };
  const rightCaption = <AnswerCaption isCorrect termKey={card.answerTermKey} />;
  return (
    <View className="flex-row" style={{ gap: COLUMN_GAP }}>
      <View className="flex-1 gap-2">
        <DescribedThumbnail {...pictureProps} scene={scene} />
        {selectedScene && rightCaption}
      </View>
      <View className="flex-1 gap-2">
        {selectedScene ? (
          <DescribedThumbnail {...pictureProps} scene={selectedScene} />
        ) : (
          rightCaption
        )}
        <AnswerCaption isCorrect={false} termKey={selectedKey} />
      </View>
    </View>
  );
}
