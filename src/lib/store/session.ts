import { atom } from "jotai";
import { CARDS } from "@/content/cards";
import { createQuestion, type Question } from "@/lib/cards/question";
import {
  applyAnswer,
  createSession,
  isSessionFinished,
  type RulePanelReason,
  type Session,
  toSessionRecord,
} from "@/lib/study/session";
import { buildSessionQueue, buildStudyAheadQueue } from "@/lib/study/session-queue";
import { updateStreak } from "@/lib/study/streak";
import type { LocalDate, Streak } from "@/lib/study/types";
import { cardProgressAtom, saveRecordsAtom, sessionsAtom, streakAtom } from "./records";
import { createRequiredAtom } from "./required";
import { servicesAtom } from "./services";
import { queueInputAtom } from "./study";
import { todayAtom } from "./today";

export type SessionKind = "due" | "ahead";

interface ActiveSession {
  id: string;
  session: Session;
  question: Question;
  /** The 1-based position of `question` in the session. */
  questionNumber: number;
  /** Null until `question` is answered. */
  selectedKey: string | null;
  rulePanelReason: RulePanelReason | null;
}

export interface SessionSummary {
  session: Session;
  date: LocalDate;
  previousStreak: Streak;
  streak: Streak;
}

const activeStateAtom = atom<ActiveSession | null>(null);
const summaryStateAtom = atom<SessionSummary | null>(null);

export const activeSessionAtom = createRequiredAtom(activeStateAtom, "activeSessionAtom");
export const sessionSummaryAtom = createRequiredAtom(summaryStateAtom, "sessionSummaryAtom");

/** Shows the first pending card of `session`. Returns false when there is none. */
const showPendingCardAtom = atom(null, (get, set, id: string, session: Session): boolean => {
  const [entry] = session.pendingEntries;
  if (!entry) {
    return false;
  }
  set(activeStateAtom, {
    id,
    session,
    question: createQuestion(entry.card, get(servicesAtom).random),
    questionNumber: session.answers.length + 1,
    selectedKey: null,
    rulePanelReason: null,
  });
  return true;
});

/** Returns false when no card qualifies for a session of `kind`. */
export const startSessionAtom = atom(null, (get, set, kind: SessionKind): boolean => {
  set(todayAtom);
  const { clock, random } = get(servicesAtom);
  const input = get(queueInputAtom);
  const queue = kind === "due" ? buildSessionQueue(input) : buildStudyAheadQueue(input);
  const session = createSession(queue, input.cardsPerSession, clock.now());
  const id = `${clock.now().getTime().toString(36)}-${random().toString(36).slice(2, 8)}`;
  return set(showPendingCardAtom, id, session);
});

const finishSessionAtom = atom(null, (get, set, session: Session): void => {
  set(todayAtom);
  const date = get(todayAtom);
  const previousStreak = get(streakAtom);
  const streak = updateStreak(previousStreak, session.answers.length, date);
  set(saveRecordsAtom, { streak });
  set(summaryStateAtom, { session, date, previousStreak, streak });
});

/**
 * Records and saves the answer; the last answer finishes the session. Returns whether it is
 * correct, or null when the question was already answered.
 */
export const answerQuestionAtom = atom(null, (get, set, selectedKey: string): boolean | null => {
  const active = get(activeStateAtom);
  if (!active || active.selectedKey !== null) {
    return null;
  }
  const isCorrect = selectedKey === active.question.card.answerTermKey;
  const { session, progressByCardId, rulePanelReason } = applyAnswer({
    session: active.session,
    cards: CARDS,
    progressByCardId: get(cardProgressAtom),
    isCorrect,
    now: get(servicesAtom).clock.now(),
  });
  set(saveRecordsAtom, {
    cardProgress: progressByCardId,
    sessions: [
      ...get(sessionsAtom).filter(({ id }) => id !== active.id),
      toSessionRecord(session, active.id),
    ],
  });
  if (isSessionFinished(session)) {
    set(finishSessionAtom, session);
  }
  set(activeStateAtom, { ...active, session, selectedKey, rulePanelReason });
  return isCorrect;
});

/** Moves on from an answered question. Does nothing before the answer or after the last card. */
export const advanceSessionAtom = atom(null, (get, set): void => {
  const active = get(activeStateAtom);
  if (active && active.selectedKey !== null) {
    set(showPendingCardAtom, active.id, active.session);
  }
});
