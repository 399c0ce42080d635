import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Text } from "@/components/ui/text";
import { useTapGuard } from "@/hooks/useTapGuard";
import { useTerms } from "@/hooks/useTerms";
import type { Question } from "@/lib/cards/question";
import { AnswerOption, type OptionStatus } from "./AnswerOption";

const FADE_IN = FadeIn.duration(200);

interface AnswerOptionsProps {
  question: Question;
  selectedKey: string | null;
  /** Marks the right and the selected option, shrinks the question and removes the other options. */
  isRevealed: boolean;
  onSelect: (optionKey: string) => void;
}

/** The question and its options. Give it a new `key` for each question, which restarts its fade and tap guard. */
export function AnswerOptions({
  question: { card, optionKeys },
  selectedKey,
  isRevealed,
  onSelect,
}: AnswerOptionsProps): ReactElement {
  const { getTerm } = useTerms();
  const isGuarded = useTapGuard();
  const getStatus = (optionKey: string): OptionStatus => {
    if (isRevealed) {
      return optionKey === card.answerTermKey ? "right" : "wrong";
    }
    return optionKey === selectedKey ? "selected" : "idle";
  };
  const visibleKeys = optionKeys.filter(
    (optionKey) => !isRevealed || optionKey === card.answerTermKey || optionKey === selectedKey
  );
  return (
    <Animated.View entering={FADE_IN}>
      <Text
        className={isRevealed ? "-mt-1 px-1 pb-2" : "pt-1 pb-3"}
        role="heading"
        testID="question"
        tone={isRevealed ? "muted-foreground" : "foreground"}
        variant={isRevealed ? "label" : "heading"}
      >
        {getTerm(card.questionKey)}
      </Text>
      <View className="gap-2">
        {visibleKeys.map((optionKey) => (
          <AnswerOption
            disabled={isRevealed || isGuarded}
            key={optionKey}
            label={getTerm(optionKey)}
            onPress={() => onSelect(optionKey)}
            status={getStatus(optionKey)}
          />
        ))}
      </View>
    </Animated.View>
  );
}
