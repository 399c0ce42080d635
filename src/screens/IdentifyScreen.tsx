import { type ReactElement, useMemo } from "react";
import { IdentifyHint } from "@/components/reference/IdentifyHint";
import { ObservationKeypad } from "@/components/reference/ObservationKeypad";
import { VesselList } from "@/components/reference/VesselList";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useObservation } from "@/hooks/useObservation";
import { identifyVessels } from "@/lib/colregs/identify";
import { formatObservation } from "@/lib/reference/observation";
import { getMatchSections } from "@/lib/reference/vessel-sections";
import { formatCount } from "@/lib/terms/format-count";

export function IdentifyScreen(): ReactElement {
  const entry = useObservation();
  const { observation } = entry;
  const matches = useMemo(() => identifyVessels(observation), [observation]);
  const sections = useMemo(() => getMatchSections(matches), [matches]);
  useAnnouncement(
    entry.entryCount === 0
      ? "Nothing entered."
      : `${formatObservation(observation)}. ${formatCount(matches.length, "vessel")} could show this.`
  );
  return (
    <Screen header={<BackHeader title="Identify" />} isScrollable={false}>
      <VesselList
        emptyState={<IdentifyHint entry={entry} />}
        header={<ObservationKeypad entry={entry} />}
        sections={sections}
      />
    </Screen>
  );
}
