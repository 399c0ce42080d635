import { atom } from "jotai";
import { CARDS } from "@/content/cards";
import type { Card } from "@/content/types";
import { createQuestion, type Question } from "@/lib/cards/question";
import { getElapsedSeconds, selectExamCards } from "@/lib/study/exam";
import type { ExamResult, ExamScope } from "@/lib/study/types";
import { examResultsAtom, saveRecordsAtom } from "./records";
import { createRequiredAtom } from "./required";
import { servicesAtom } from "./services";

export interface ExamAnswer extends Question {
  selectedKey: string;
  isCorrect: boolean;
}

interface ActiveExam {
  scope: ExamScope;
  startedAt: Date;
  questionCount: number;
  question: Question;
  /** The cards after `question`. */
  pendingCards: readonly Card[];
  answers: readonly ExamAnswer[];
}

interface ExamReport {
  result: ExamResult;
  answers: readonly ExamAnswer[];
}

const examStateAtom = atom<ActiveExam | null>(null);
const reportStateAtom = atom<ExamReport | null>(null);

export const activeExamAtom = createRequiredAtom(examStateAtom, "activeExamAtom");
export const examReportAtom = createRequiredAtom(reportStateAtom, "examReportAtom");

export const startExamAtom = atom(null, (get, set, scope: ExamScope): void => {
  const { clock, random } = get(servicesAtom);
  const [firstCard, ...pendingCards] = selectExamCards(CARDS, scope, random);
  if (!firstCard) {
    throw new Error(`The exam scope "${scope}" has no cards.`);
  }
  set(examStateAtom, {
    scope,
    startedAt: clock.now(),
    questionCount: pendingCards.length + 1,
    question: createQuestion(firstCard, random),
    pendingCards,
    answers: [],
  });
});

/** Answers the current question. The last answer saves the result, and no other record. */
export const submitExamAnswerAtom = atom(null, (get, set, selectedKey: string): void => {
  const { clock, random } = get(servicesAtom);
  const exam = get(activeExamAtom);
  const isCorrect = selectedKey === exam.question.card.answerTermKey;
  const answers = [...exam.answers, { ...exam.question, selectedKey, isCorrect }];
  const [nextCard, ...pendingCards] = exam.pendingCards;
  const question = nextCard ? createQuestion(nextCard, random) : exam.question;
  set(examStateAtom, { ...exam, answers, question, pendingCards });
  if (nextCard) {
    return;
  }
  const now = clock.now();
  const result: ExamResult = {
    finishedAt: now.toISOString(),
    scope: exam.scope,
    correctCount: answers.filter((answer) => answer.isCorrect).length,
    questionCount: answers.length,
    durationSeconds: getElapsedSeconds(exam.startedAt, now),
  };
  set(saveRecordsAtom, { examResults: [...get(examResultsAtom), result] });
  set(reportStateAtom, { result, answers });
});
