import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { ElapsedTime } from "@/components/exam/ElapsedTime";
import { LeaveExamSheet } from "@/components/exam/LeaveExamSheet";
import { AnswerOptions } from "@/components/question/AnswerOptions";
import { QuestionArtwork } from "@/components/question/QuestionArtwork";
import { QuestionHeader } from "@/components/question/QuestionHeader";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useQuestionStart } from "@/hooks/useQuestionStart";
import { playSelectionHaptic } from "@/lib/haptics";
import { activeExamAtom, submitExamAnswerAtom } from "@/lib/store/exam";
import type { ScreenProps } from "@/navigation/routes";

/** Next stays on screen with all four options, which takes this much more than a study answer. */
const EXTRA_TEXT_HEIGHT = 24;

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
  const handleSubmit = (): void => {
    if (selectedKey !== null) {
      submitAnswer(selectedKey);
      setSelectedKey(null);
    }
  };

  return (
    <Screen
      footer={
        <Button
          disabled={selectedKey === null}
          label={pendingCards.length > 0 ? "Next" : "Finish exam"}
          onPress={handleSubmit}
        />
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
      <QuestionArtwork extraTextHeight={EXTRA_TEXT_HEIGHT} isRevealed={false} question={question} />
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
