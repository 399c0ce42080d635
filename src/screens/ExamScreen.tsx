import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { ElapsedTime } from "@/components/exam/ElapsedTime";
import { LeaveExamSheet } from "@/components/exam/LeaveExamSheet";
import { AnswerOptions } from "@/components/question/AnswerOptions";
import { GuardedButton } from "@/components/question/GuardedButton";
import { QuestionArtwork } from "@/components/question/QuestionArtwork";
import { QuestionHeader } from "@/components/question/QuestionHeader";
import { Screen } from "@/components/ui/screen";
import { useQuestionStart } from "@/hooks/useQuestionStart";
import { playSelectionHaptic } from "@/lib/haptics";
import { activeExamAtom, submitExamAnswerAtom } from "@/lib/store/exam";
import type { ScreenProps } from "@/navigation/routes";

export function ExamScreen({ navigation }: ScreenProps<"Exam">): ReactElement {
  const { startedAt, question, pendingCards, questionCount, answers } =
    useAtomValue(activeExamAtom);
  const submitAnswer = useSetAtom(submitExamAnswerAtom);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const scrollRef = useQuestionStart(question);
  const isFinished = answers.length === questionCount;

  // In an effect, so that LeaveExamSheet has stopped blocking the removal of this screen.
  useEffect(() => {
    if (isFinished) {
      navigation.replace("ExamResult");
    }
  }, [isFinished, navigation]);

  const handleSelect = (optionKey: string): void => {
    playSelectionHaptic();
    setSelectedKey(optionKey);
  };
  const handleSubmit = (optionKey: string): void => {
    submitAnswer(optionKey);
    setSelectedKey(null);
  };

  return (
    <Screen
      footer={
        selectedKey !== null && (
          <GuardedButton
            label={pendingCards.length > 0 ? "Next" : "Finish exam"}
            onPress={() => handleSubmit(selectedKey)}
          />
        )
      }
      header={
        <QuestionHeader
          answerCount={answers.length}
          onQuit={() => navigation.goBack()}
          questionCount={questionCount}
          questionNumber={questionCount - pendingCards.length}
          quitLabel="Quit exam"
          trailing={<ElapsedTime startedAt={startedAt} />}
        />
      }
      scrollRef={scrollRef}
    >
      <QuestionArtwork isRevealed={false} question={question} />
      <AnswerOptions
        isRevealed={false}
        key={question.card.id}
        onSelect={handleSelect}
        question={question}
        selectedKey={selectedKey}
      />
      <LeaveExamSheet isEnabled={answers.length > 0 && !isFinished} />
    </Screen>
  );
}
