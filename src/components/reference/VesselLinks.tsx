import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { RulePanel } from "@/components/rules/RulePanel";
import { RuleRow } from "@/components/rules/RuleRow";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { ListSurface } from "@/components/ui/surface";
import { getConfiguration } from "@/content/configurations";
import { getRuleId } from "@/content/rules/citations";
import { useRulePanel } from "@/hooks/useRulePanel";
import { findLookAlikeScenes } from "@/lib/colregs/look-alikes";
import type { VesselScene } from "@/lib/colregs/types";
import { formatCount } from "@/lib/terms/format-count";

interface VesselLinksProps {
  scene: VesselScene;
  onOpenLookAlikes: () => void;
}

/** The rows that open a vessel's rule and her look-alikes. */
export function VesselLinks({ scene, onOpenLookAlikes }: VesselLinksProps): ReactElement {
  const { openRule, rulePanelProps } = useRulePanel();
  const { citation } = getConfiguration(scene.configurationId);
  const lookAlikeCount = findLookAlikeScenes(scene).length;
  const countText = lookAlikeCount > 0 ? formatCount(lookAlikeCount, "other vessel") : "None";
  return (
    <>
      <ListSurface>
        <RuleRow
          citation={citation}
          onPress={() => openRule(citation)}
          ruleId={getRuleId(citation)}
        />
        <ListRow
          leading={<IconTile content={Copy} />}
          onPress={onOpenLookAlikes}
          subtitle={`${countText} ${scene.timeOfDay === "night" ? "from this bearing" : "by day"}`}
          title="Look-alikes"
        />
      </ListSurface>
      <RulePanel {...rulePanelProps} />
    </>
  );
}
