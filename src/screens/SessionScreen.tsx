import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useDeferredValue } from "react";
import { AnswerOptions } from "@/components/question/AnswerOptions";
import { GuardedButton } from "@/components/question/GuardedButton";
import { QuestionArtwork } from "@/components/question/QuestionArtwork";
import { QuestionHeader } from "@/components/question/QuestionHeader";
import { AnswerFeedback } from "@/components/session/AnswerFeedback";
import { Screen } from "@/components/ui/screen";
import { useQuestionStart } from "@/hooks/useQuestionStart";
import { playAnswerHaptic } from "@/lib/haptics";
import { activeSessionAtom, advanceSessionAtom, answerQuestionAtom } from "@/lib/store/session";
import { isSessionFinished } from "@/lib/study/session";
import type { ScreenProps } from "@/navigation/routes";

export function SessionScreen({ navigation }: ScreenProps<"Session">): ReactElement {
  const { session, question, questionNumber, selectedKey, rulePanelReason } =
    useAtomValue(activeSessionAtom);
  const answerQuestion = useSetAtom(answerQuestionAtom);
  const advanceSession = useSetAtom(advanceSessionAtom);
  const isAnswered = selectedKey !== null;
  // The options are marked in the first frame after the tap; the rest follows without blocking it.
  const isRevealed = useDeferredValue(isAnswered) && isAnswered;
  const scrollRef = useQuestionStart(question);

  const handleSelect = (optionKey: string): void => {
    const isCorrect = answerQuestion(optionKey);
    if (isCorrect !== null) {
      playAnswerHaptic(isCorrect);
    }
  };
  const handleNext = (): void =>
    isSessionFinished(session) ? navigation.replace("Summary") : advanceSession();

  return (
    <Screen
      footer={isRevealed && <GuardedButton label="Next" onPress={handleNext} />}
      header={
        <QuestionHeader
          answerCount={session.answers.length}
          onQuit={() => navigation.goBack()}
          questionCount={session.answers.length + session.pendingEntries.length}
          questionNumber={questionNumber}
          quitLabel="Quit session"
        />
      }
      scrollRef={scrollRef}
    >
      <QuestionArtwork isRevealed={isRevealed} question={question} />
      <AnswerOptions
        isRevealed={isAnswered}
        key={questionNumber}
        onSelect={handleSelect}
        question={question}
        selectedKey={selectedKey}
      />
      {isRevealed && (
        <AnswerFeedback
          question={question}
          rulePanelReason={rulePanelReason}
          selectedKey={selectedKey}
        />
      )}
    </Screen>
  );
}
