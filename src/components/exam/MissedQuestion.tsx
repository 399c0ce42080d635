import type { ReactElement } from "react";
import { View } from "react-native";
import { RuleLink } from "@/components/question/RuleLink";
import { SceneComparison } from "@/components/question/SceneComparison";
import { useContentWidth } from "@/components/ui/screen";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useTerms } from "@/hooks/useTerms";
import type { ExamAnswer } from "@/lib/store/exam";

/** The padding and border of the surface, on both sides. */
const HORIZONTAL_INSET = 34;

interface MissedQuestionProps {
  answer: ExamAnswer;
  onOpenRule: (citation: string) => void;
}

export function MissedQuestion({ answer, onOpenRule }: MissedQuestionProps): ReactElement {
  const { getTerm } = useTerms();
  const width = useContentWidth() - HORIZONTAL_INSET;
  const { questionKey, explanationKey, citation } = answer.card;
  return (
    <Surface className="gap-3 px-4 pt-4 pb-1" testID="missed-question">
      <Text variant="strong">{getTerm(questionKey)}</Text>
      <SceneComparison question={answer} selectedKey={answer.selectedKey} width={width} />
      <View>
        <Text tone="muted-foreground">{getTerm(explanationKey)}</Text>
        <RuleLink citation={citation} onPress={() => onOpenRule(citation)} />
      </View>
    </Surface>
  );
}
