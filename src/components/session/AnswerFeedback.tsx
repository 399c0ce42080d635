import Columns2 from "lucide-react-native/icons/columns-2";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { GuardedButton } from "@/components/question/GuardedButton";
import { RuleLink } from "@/components/question/RuleLink";
import { RulePanel } from "@/components/rules/RulePanel";
import { Text } from "@/components/ui/text";
import { useTerms } from "@/hooks/useTerms";
import { announceMessage } from "@/lib/announcements";
import { getComparisonScene } from "@/lib/cards/compare";
import { getLookAlikeNames } from "@/lib/cards/look-alikes";
import type { Question } from "@/lib/cards/question";
import type { RulePanelReason } from "@/lib/study/session";
import { CompareSheet } from "./CompareSheet";

type OpenSheet = "triggered-rule" | "rule" | "compare" | null;

interface AnswerFeedbackProps {
  question: Question;
  selectedKey: string;
  rulePanelReason: RulePanelReason | null;
}

/** The verdict and explanation of an answered question, with its Rule panel and comparison. */
export function AnswerFeedback({
  question,
  selectedKey,
  rulePanelReason,
}: AnswerFeedbackProps): ReactElement {
  const { card, scene } = question;
  const { formatText, getTerm } = useTerms();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(rulePanelReason && "triggered-rule");
  const closeSheet = (): void => setOpenSheet(null);

  const isCorrect = selectedKey === card.answerTermKey;
  const verdict = isCorrect ? "Right." : "Wrong.";
  const explanation = getTerm(card.explanationKey);
  const lookAlikeNames = getLookAlikeNames(card, scene).map(formatText);
  const canCompare = !isCorrect && getComparisonScene(scene, selectedKey) !== null;
  const announcement = `${verdict} The answer is: ${getTerm(card.answerTermKey)}. ${explanation}`;
  useEffect(() => announceMessage(announcement), [announcement]);

  const reason = openSheet === "triggered-rule" ? rulePanelReason : null;
  const isRulePanelOpen = openSheet === "rule" || openSheet === "triggered-rule";
  return (
    <View className="gap-1.5 px-1">
      <Text>
        <Text tone={isCorrect ? "success" : "destructive"} variant="strong">
          {verdict}
        </Text>{" "}
        {explanation}
      </Text>
      {lookAlikeNames.length > 0 && (
        <Text tone="muted-foreground" variant="caption">
          <Text tone="muted-foreground" variant="label">
            Could also be:
          </Text>{" "}
          {lookAlikeNames.join(" · ")}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-6">
        <RuleLink citation={card.citation} onPress={() => setOpenSheet("rule")} />
        {canCompare && (
          <GuardedButton
            icon={Columns2}
            label="Compare"
            onPress={() => setOpenSheet("compare")}
            variant="link"
          />
        )}
      </View>
      <RulePanel
        onClose={closeSheet}
        request={isRulePanelOpen ? { citation: card.citation, reason: reason ?? undefined } : null}
      />
      <CompareSheet
        isOpen={openSheet === "compare"}
        onClose={closeSheet}
        question={question}
        selectedKey={selectedKey}
      />
    </View>
  );
}
