import type { LucideIcon } from "lucide-react-native";
import Compass from "lucide-react-native/icons/compass";
import Diamond from "lucide-react-native/icons/diamond";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { LAYER_NAMES } from "@/content/layers";
import type { Layer } from "@/content/types";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTerms } from "@/hooks/useTerms";
import type { LayerCounts } from "@/lib/study/statistics";

const LAYER_ICONS: Readonly<Record<Layer, LucideIcon>> = {
  1: Lightbulb,
  2: Siren,
  3: Diamond,
  4: Compass,
};

/** Below this window width, divided by the font scale, the count moves under the name. */
const SINGLE_LINE_MIN_WIDTH = 370;

interface LayerRowProps {
  counts: LayerCounts;
  hasStateCounts: boolean;
}

function LayerRow({ counts, hasStateCounts }: LayerRowProps): ReactElement {
  const { formatText } = useTerms();
  const isStacked = useIsCompact(SINGLE_LINE_MIN_WIDTH);
  const { layer, learning, mastered, total } = counts;
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      <IconTile
        content={LAYER_ICONS[layer]}
        tone={counts.new < total ? "primary" : "muted-foreground"}
      />
      <View className="flex-1 gap-2">
        <View className={isStacked ? "" : "flex-row items-baseline justify-between"}>
          <Text variant="strong">{formatText(LAYER_NAMES[layer])}</Text>
          {!hasStateCounts && (
            <Text
              aria-label={`${mastered} of ${total} mastered`}
              tone="muted-foreground"
              variant="caption"
            >
              {`${mastered} / ${total} mastered`}
            </Text>
          )}
        </View>
        <ProgressBar
          fraction={mastered / total}
          secondaryFraction={(mastered + learning) / total}
        />
        {hasStateCounts && (
          <Text tone="muted-foreground" variant="caption">
            {`${counts.new} new · ${learning} learning · ${mastered} mastered`}
          </Text>
        )}
      </View>
    </View>
  );
}

interface LayerListProps {
  layerCounts: readonly LayerCounts[];
  /** Shows the new, learning and mastered counts in place of mastered / total. */
  hasStateCounts?: boolean;
}

export function LayerList({ layerCounts, hasStateCounts = false }: LayerListProps): ReactElement {
  return (
    <ListSurface>
      {layerCounts.map((counts) => (
        <LayerRow counts={counts} hasStateCounts={hasStateCounts} key={counts.layer} />
      ))}
    </ListSurface>
  );
}
