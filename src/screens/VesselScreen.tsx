import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { getTimeOfDay, type Lighting } from "@/components/artwork/drawing/palette";
import { VesselArtwork } from "@/components/artwork/VesselArtwork";
import { ArcsPanel } from "@/components/reference/ArcsPanel";
import { VesselLinks } from "@/components/reference/VesselLinks";
import { BackHeader } from "@/components/ui/header";
import { Screen, useContentWidth } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { getConfiguration } from "@/content/configurations";
import { getVessel } from "@/content/vessels";
import { useSectorBearing } from "@/hooks/useSectorBearing";
import { useTerms } from "@/hooks/useTerms";
import { BOW_BEARING_DEGREES } from "@/lib/colregs/identify";
import { getVesselScene } from "@/lib/reference/illustrations";
import { splitVesselName } from "@/lib/reference/vessel-title";
import type { ScreenProps } from "@/navigation/routes";

const LIGHTING_OPTIONS: readonly { value: Lighting; label: string }[] = [
  { value: "night", label: "Night" },
  { value: "dusk", label: "Dusk" },
  { value: "day", label: "Day" },
];

/** The artwork's greatest height, as a fraction of its width and of the window's height. */
const ARTWORK_WIDTH_FRACTION = 0.84;
const ARTWORK_WINDOW_FRACTION = 0.37;

export function VesselScreen({ navigation, route }: ScreenProps<"Vessel">): ReactElement {
  const { configurationId, bearingDegrees = BOW_BEARING_DEGREES, timeOfDay } = route.params;
  const { formatText } = useTerms();
  const { title, detail } = splitVesselName(formatText(getVessel(configurationId).name));
  const [lighting, setLighting] = useState<Lighting>(timeOfDay === "day" ? "day" : "dusk");
  const bearing = useSharedValue(bearingDegrees);
  const sectorDegrees = useSectorBearing(bearing, bearingDegrees);
  const scene = getVesselScene(configurationId, getTimeOfDay(lighting), sectorDegrees);
  const artworkHeight = Math.min(
    useContentWidth() * ARTWORK_WIDTH_FRACTION,
    useWindowDimensions().height * ARTWORK_WINDOW_FRACTION
  );

  const openLookAlikes = (): void =>
    navigation.navigate("LookAlikes", { scene: { ...scene, bearingDegrees: bearing.get() } });

  return (
    <Screen header={<BackHeader title={title} />}>
      {detail !== null && (
        <Text className="px-1" tone="muted-foreground" variant="medium">
          {detail}
        </Text>
      )}
      <View style={{ height: Math.round(artworkHeight) }}>
        <VesselArtwork
          bearing={bearing}
          configuration={getConfiguration(configurationId)}
          lighting={lighting}
        />
      </View>
      <SegmentedControl
        label="Time of day"
        onChange={setLighting}
        options={LIGHTING_OPTIONS}
        value={lighting}
      />
      <ArcsPanel bearing={bearing} scene={scene} />
      <VesselLinks onOpenLookAlikes={openLookAlikes} scene={scene} />
    </Screen>
  );
}
