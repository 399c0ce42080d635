import type { ReactElement } from "react";
import { DuePanel } from "@/components/home/DuePanel";
import { StreakBadge } from "@/components/home/StreakBadge";
import { ToolTiles } from "@/components/home/ToolTiles";
import { LayerList } from "@/components/progress/LayerList";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useFocusedAtomValue } from "@/hooks/useFocusedAtomValue";
import { useStartSession } from "@/hooks/useStartSession";
import { useSettings } from "@/lib/store/settings";
import { homeFiguresAtom } from "@/lib/store/study";
import { getCertificationName } from "@/lib/terms/certification-name";

export function HomeScreen(): ReactElement {
  const { association, level } = useSettings();
  const figures = useFocusedAtomValue(homeFiguresAtom);
  const startSession = useStartSession();
  return (
    <Screen>
      <TabHeader
        subtitle={getCertificationName(association, level)}
        title="Today"
        trailing={
          <StreakBadge dayCount={figures.streakLength} isTodayCounted={figures.isTodayCounted} />
        }
      />
      <DuePanel dueCounts={figures.dueCounts} onStart={startSession} />
      <LayerList layerCounts={figures.layerCounts} />
      <ToolTiles />
    </Screen>
  );
}
