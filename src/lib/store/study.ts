import { atom } from "jotai";
import { CARDS } from "@/content/cards";
import { countDueCards, type QueueInput } from "@/lib/study/session-queue";
import {
  countStates,
  countStatesByLayer,
  forecastReviews,
  getCategoryScores,
  sumScores,
} from "@/lib/study/statistics";
import { getActiveStreakLength, hasStudiedToday } from "@/lib/study/streak";
import { cardProgressAtom, settingsAtom, streakAtom } from "./records";
import { todayAtom } from "./today";

export const queueInputAtom = atom(
  (get): QueueInput => ({
    cards: CARDS,
    progressByCardId: get(cardProgressAtom),
    today: get(todayAtom),
    cardsPerSession: get(settingsAtom).cardsPerSession,
  })
);

const layerCountsAtom = atom((get) => countStatesByLayer(CARDS, get(cardProgressAtom)));

export const homeFiguresAtom = atom((get) => ({
  dueCounts: countDueCards(get(queueInputAtom)),
  layerCounts: get(layerCountsAtom),
  streakLength: getActiveStreakLength(get(streakAtom), get(todayAtom)),
  isTodayCounted: hasStudiedToday(get(streakAtom), get(todayAtom)),
}));

export const progressFiguresAtom = atom((get) => {
  const progressByCardId = get(cardProgressAtom);
  const categoryScores = getCategoryScores(CARDS, progressByCardId);
  return {
    stateCounts: countStates(CARDS, progressByCardId),
    layerCounts: get(layerCountsAtom),
    categoryScores,
    totalScore: sumScores(categoryScores),
    forecast: forecastReviews(CARDS, progressByCardId, get(todayAtom)),
  };
});
