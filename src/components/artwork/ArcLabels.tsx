import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useTerms } from "@/hooks/useTerms";
import { getLightName } from "@/lib/colregs/names";
import type { ArcScene, Size } from "@/lib/colregs/types";
import { ARC_DEGREES } from "@/lib/colregs/visibility";
import { capitalizeText } from "@/lib/terms/letter-case";
import { Chip } from "./Chip";
import { getAngleLabelPoint } from "./drawing/arc-scene";

const ANGLE_LABEL_SIZE: Size = { width: 90, height: 32 };

interface ArcLabelsProps {
  scene: ArcScene;
  size: Size | null;
  isRevealed: boolean;
  isCompact: boolean;
}

/** The name and angle of an arc. The name shows after the answer; the angle unless it is asked. */
export function ArcLabels({ scene, size, isRevealed, isCompact }: ArcLabelsProps): ReactElement {
  const { formatText } = useTerms();
  const name = capitalizeText(formatText(getLightName(scene)));
  const point = size ? getAngleLabelPoint(size, scene.arc) : null;
  return (
    <>
      {isRevealed && (
        <View className="absolute top-2.5 left-2.5">
          <Chip icon={Lightbulb} text={name} />
        </View>
      )}
      {point !== null && (isRevealed || scene.hiddenProperty !== "angle") && (
        <View
          className="absolute items-center justify-center"
          style={{
            ...ANGLE_LABEL_SIZE,
            left: point.x - ANGLE_LABEL_SIZE.width / 2,
            top: point.y - ANGLE_LABEL_SIZE.height / 2,
          }}
        >
          <Text
            maxFontSizeMultiplier={1}
            tone="night-foreground"
            variant={isCompact ? "strong" : "heading"}
          >{`${ARC_DEGREES[scene.arc]}°`}</Text>
        </View>
      )}
    </>
  );
}
