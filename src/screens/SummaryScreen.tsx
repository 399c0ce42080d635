import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { CategoryScoreList } from "@/components/question/CategoryScoreList";
import { GuardedButton } from "@/components/question/GuardedButton";
import { ScoreHeader } from "@/components/question/ScoreHeader";
import { RulePanel } from "@/components/rules/RulePanel";
import { RuleRow } from "@/components/rules/RuleRow";
import { StreakUpdate } from "@/components/session/StreakUpdate";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { ListSurface } from "@/components/ui/surface";
import { useRulePanel } from "@/hooks/useRulePanel";
import { useStartSession } from "@/hooks/useStartSession";
import { sessionSummaryAtom } from "@/lib/store/session";
import { getFlaggedCards } from "@/lib/study/session";
import { scoreAnswers, sumScores } from "@/lib/study/statistics";
import { hasStudiedToday } from "@/lib/study/streak";
import type { ScreenProps } from "@/navigation/routes";

export function SummaryScreen({ navigation }: ScreenProps<"Summary">): ReactElement {
  const summary = useAtomValue(sessionSummaryAtom);
  const startSession = useStartSession();
  const { openRule, rulePanelProps } = useRulePanel();
  const scores = scoreAnswers(summary.session.answers);
  const flaggedCards = getFlaggedCards(summary.session);
  return (
    <Screen
      footer={
        <>
          {!hasStudiedToday(summary.streak, summary.date) && (
            <Button label="Study ahead" onPress={() => startSession("ahead")} variant="secondary" />
          )}
          <GuardedButton
            label="Done"
            onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
          />
        </>
      }
    >
      <ScoreHeader score={sumScores(scores)} title="Session complete" />
      <StreakUpdate summary={summary} />
      {flaggedCards.length > 0 && (
        <Section title="Rules to read">
          <ListSurface>
            {flaggedCards.map(({ ruleId, citation }) => (
              <RuleRow key={ruleId} onPress={() => openRule(citation)} ruleId={ruleId} />
            ))}
          </ListSurface>
        </Section>
      )}
      <CategoryScoreList scores={scores} />
      <RulePanel {...rulePanelProps} />
    </Screen>
  );
}
