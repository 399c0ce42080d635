import type { ReactElement } from "react";
import { View } from "react-native";
import { DescribedThumbnail } from "@/components/artwork/DescribedThumbnail";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { getVessel } from "@/content/vessels";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTerms } from "@/hooks/useTerms";
import type { VesselScene } from "@/lib/colregs/types";
import { formatBearing } from "@/lib/colregs/visibility";

const THUMBNAIL_SIZE = 104;
/** Below this window width, divided by the font scale, the name moves under the picture. */
const SIDE_BY_SIDE_MIN_WIDTH = 290;

/** The picture that the look-alikes share, as a lookout sees it. */
export function LookAlikeHeader({ scene }: { scene: VesselScene }): ReactElement {
  const { formatText } = useTerms();
  const isCompact = useIsCompact(SIDE_BY_SIDE_MIN_WIDTH);
  return (
    <Surface className={`mt-1 gap-3 p-4 ${isCompact ? "items-start" : "flex-row items-center"}`}>
      <DescribedThumbnail height={THUMBNAIL_SIZE} scene={scene} width={THUMBNAIL_SIZE} />
      <View accessible className="shrink gap-0.5">
        <Text variant="strong">{formatText(getVessel(scene.configurationId).name)}</Text>
        <Text tone="muted-foreground" variant="caption">
          {formatBearing(scene.bearingDegrees)}
        </Text>
      </View>
    </Surface>
  );
}
