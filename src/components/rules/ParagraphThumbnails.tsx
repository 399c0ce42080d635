import type { ReactElement } from "react";
import { View } from "react-native";
import { DescribedThumbnail } from "@/components/artwork/DescribedThumbnail";
import { getConfiguration } from "@/content/configurations";
import type { TimeOfDay, VesselScene } from "@/lib/colregs/types";

const THUMBNAIL_SIZE = 56;

/** The vessel of `scene` at night and, if she carries a shape, by day. */
export function ParagraphThumbnails({ scene }: { scene: VesselScene }): ReactElement {
  const hasShapes = getConfiguration(scene.configurationId).shapes.length > 0;
  const timesOfDay: TimeOfDay[] = hasShapes ? ["night", "day"] : ["night"];
  return (
    <View className="flex-row gap-1.5">
      {timesOfDay.map((timeOfDay) => (
        <DescribedThumbnail
          height={THUMBNAIL_SIZE}
          key={timeOfDay}
          scene={{ ...scene, timeOfDay }}
          width={THUMBNAIL_SIZE}
        />
      ))}
    </View>
  );
}
