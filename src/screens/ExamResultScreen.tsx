import { useAtomValue } from "jotai";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { MissedQuestion } from "@/components/exam/MissedQuestion";
import { getScopeName } from "@/components/exam/scope-name";
import { CategoryScoreList } from "@/components/question/CategoryScoreList";
import { GuardedButton } from "@/components/question/GuardedButton";
import { ScoreHeader } from "@/components/question/ScoreHeader";
import { RulePanel } from "@/components/rules/RulePanel";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useRulePanel } from "@/hooks/useRulePanel";
import { useTerms } from "@/hooks/useTerms";
import { examReportAtom } from "@/lib/store/exam";
import { formatDuration } from "@/lib/study/format";
import { scoreAnswers, sumScores } from "@/lib/study/statistics";
import type { ScreenProps } from "@/navigation/routes";

export function ExamResultScreen({ navigation }: ScreenProps<"ExamResult">): ReactElement {
  const { formatText } = useTerms();
  const { result, answers } = useAtomValue(examReportAtom);
  const { openRule, rulePanelProps } = useRulePanel();
  const scores = scoreAnswers(answers);
  const misses = answers.filter(({ isCorrect }) => !isCorrect);
  return (
    <Screen footer={<GuardedButton label="Done" onPress={() => navigation.goBack()} />}>
      <ScoreHeader
        score={sumScores(scores)}
        subtitle={`${formatText(getScopeName(result.scope))} · took ${formatDuration(result.durationSeconds)}`}
        title="Exam complete"
      />
      {misses.length === 0 ? (
        <Surface>
          <ListRow
            accessible
            leading={<IconTile content={Trophy} tone="success" />}
            subtitle="Every answer was right."
            title="Full marks"
          />
        </Surface>
      ) : (
        <Section title={`${misses.length} to look at again`}>
          {misses.map((answer) => (
            <MissedQuestion answer={answer} key={answer.card.id} onOpenRule={openRule} />
          ))}
        </Section>
      )}
      <CategoryScoreList scores={scores} />
      <Text className="px-4 text-center" tone="muted-foreground" variant="caption">
        This is a practice score. Ask your school what its exam requires.
      </Text>
      <RulePanel {...rulePanelProps} />
    </Screen>
  );
}
