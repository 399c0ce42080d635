import { type RefObject, useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { announceMessage } from "@/lib/announcements";
import type { Question } from "@/lib/cards/question";
import { describeScene } from "@/lib/colregs/describe";
import { useTerms } from "./useTerms";

/** Scrolls to the top and announces each new `question`. Returns the ref for the scroll view. */
export function useQuestionStart(question: Question): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const { getTerm } = useTerms();
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    announceMessage(`${describeScene(question.scene)} ${getTerm(question.card.questionKey)}`);
  }, [question, getTerm]);
  return scrollRef;
}
