import type { ReactElement } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { ArcsDiagram } from "@/components/artwork/ArcsDiagram";
import { useContentWidth } from "@/components/ui/screen";
import { Divider, Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { getConfiguration } from "@/content/configurations";
import { getVessel } from "@/content/vessels";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTerms } from "@/hooks/useTerms";
import type { VesselScene } from "@/lib/colregs/types";
import { VesselLegend } from "./VesselLegend";

const DIAGRAM_WIDTH_FRACTION = 0.39;
/** Below this window width, divided by the font scale, the legend moves under the diagram. */
const SIDE_BY_SIDE_MIN_WIDTH = 290;

interface ArcsPanelProps {
  scene: VesselScene;
  bearing: SharedValue<number>;
}

/** The arcs diagram beside the legend, with the vessel's note under them. */
export function ArcsPanel({ scene, bearing }: ArcsPanelProps): ReactElement {
  const { formatText } = useTerms();
  const contentWidth = useContentWidth();
  const isSideBySide = !useIsCompact(SIDE_BY_SIDE_MIN_WIDTH);
  const { note } = getVessel(scene.configurationId);
  return (
    <Surface>
      <View className={`gap-3 p-3 ${isSideBySide ? "flex-row" : "items-center"}`}>
        <ArcsDiagram
          bearing={bearing}
          configuration={getConfiguration(scene.configurationId)}
          size={Math.round(contentWidth * DIAGRAM_WIDTH_FRACTION)}
        />
        <View className={isSideBySide ? "flex-1 justify-center" : "self-stretch"}>
          <VesselLegend scene={scene} />
        </View>
      </View>
      {note !== null && (
        <>
          <Divider />
          <Text className="px-4 py-2.5" tone="muted-foreground" variant="caption">
            {formatText(note)}
          </Text>
        </>
      )}
    </Surface>
  );
}
