import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { SceneThumbnail } from "@/components/artwork/SceneThumbnail";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getVessel } from "@/content/vessels";
import { useOpenVessel } from "@/hooks/useOpenVessel";
import { useTerms } from "@/hooks/useTerms";
import type { VesselScene } from "@/lib/colregs/types";

const TILE_WIDTH = 140;
const THUMBNAIL_HEIGHT = 104;

/** A row of vessels that scrolls sideways; each opens the viewer. */
export function VesselStrip({ scenes }: { scenes: readonly VesselScene[] }): ReactElement {
  const { formatText } = useTerms();
  const openVessel = useOpenVessel();
  const width = Math.round(
    TILE_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.6)
  );
  return (
    <ScrollView
      contentContainerClassName="gap-2.5 px-4 pb-4"
      horizontal
      showsHorizontalScrollIndicator={false}
    >
      {scenes.map((scene) => (
        <View key={scene.configurationId} style={{ width }}>
          <Touchable className="gap-1.5" onPress={() => openVessel(scene)}>
            <SceneThumbnail height={THUMBNAIL_HEIGHT} isRevealed scene={scene} width={width} />
            <Text tone="muted-foreground" variant="caption">
              {formatText(getVessel(scene.configurationId).name)}
            </Text>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}
