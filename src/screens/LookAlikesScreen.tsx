import BadgeCheck from "lucide-react-native/icons/badge-check";
import { type ReactElement, useMemo } from "react";
import { LookAlikeHeader } from "@/components/reference/LookAlikeHeader";
import { VesselList } from "@/components/reference/VesselList";
import { EmptyState } from "@/components/ui/empty-state";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { getLookAlikeSections } from "@/lib/reference/vessel-sections";
import type { ScreenProps } from "@/navigation/routes";

export function LookAlikesScreen({ route }: ScreenProps<"LookAlikes">): ReactElement {
  const { scene } = route.params;
  const sections = useMemo(() => getLookAlikeSections(scene), [scene]);
  return (
    <Screen header={<BackHeader title="Look-alikes" />} isScrollable={false}>
      <VesselList
        emptyState={
          <EmptyState
            icon={BadgeCheck}
            message="No other vessel in the library looks like this. Go back to try another bearing or time of day."
            title="No look-alikes here"
            tone="success"
          />
        }
        header={<LookAlikeHeader scene={scene} />}
        sections={sections}
      />
    </Screen>
  );
}
