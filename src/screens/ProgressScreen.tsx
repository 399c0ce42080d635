import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { RecentExams } from "@/components/exam/RecentExams";
import { AccuracyChart } from "@/components/progress/AccuracyChart";
import { CategoryTable } from "@/components/progress/CategoryTable";
import { FigureTiles } from "@/components/progress/FigureTiles";
import { LayerList } from "@/components/progress/LayerList";
import { ReviewForecast } from "@/components/progress/ReviewForecast";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Surface } from "@/components/ui/surface";
import { useFocusedAtomValue } from "@/hooks/useFocusedAtomValue";
import { useStartSession } from "@/hooks/useStartSession";
import { progressFiguresAtom } from "@/lib/store/study";

export function ProgressScreen(): ReactElement {
  const { stateCounts, layerCounts, categoryScores, totalScore, forecast } =
    useFocusedAtomValue(progressFiguresAtom);
  const startSession = useStartSession();
  return (
    <Screen>
      <TabHeader title="Progress" />
      {totalScore.attempts === 0 ? (
        <Surface>
          <EmptyState
            icon={ChartNoAxesColumn}
            message="Study a few cards and this page will show what you know, what needs work and what is due next."
            title="Nothing to chart yet"
          >
            <Button
              icon={Play}
              label="Start your first session"
              onPress={() => startSession("due")}
            />
          </EmptyState>
        </Surface>
      ) : (
        <>
          <FigureTiles score={totalScore} stateCounts={stateCounts} />
          <AccuracyChart scores={categoryScores} />
          <ReviewForecast days={forecast} />
        </>
      )}
      <Section title="Layers">
        <LayerList hasStateCounts layerCounts={layerCounts} />
      </Section>
      <RecentExams />
      <Section title="Categories">
        <CategoryTable scores={categoryScores} />
      </Section>
    </Screen>
  );
}
