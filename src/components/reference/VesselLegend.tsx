import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { getConfiguration } from "@/content/configurations";
import { useTerms } from "@/hooks/useTerms";
import type { Observation } from "@/lib/colregs/identify";
import type { VesselScene } from "@/lib/colregs/types";
import { ARC_DEGREES, isArcVisible } from "@/lib/colregs/visibility";
import { getLightLegend, getShapeLegend } from "@/lib/reference/legend";
import { SignalPicture } from "./SignalPicture";

interface LegendRowProps {
  /** A template with term placeholders. */
  name: string;
  detail?: string;
  observation: Observation;
  isStack: boolean;
  isHidden?: boolean;
}

function LegendRow({ name, detail, observation, isStack, isHidden }: LegendRowProps): ReactElement {
  const { formatText } = useTerms();
  return (
    <View accessible className="flex-row items-center gap-2.5" testID="legend-row">
      <SignalPicture
        className={cx("w-6 rounded-full", isStack ? "h-11" : "h-6", isHidden && "opacity-25")}
        observation={observation}
      />
      <View className="flex-1">
        <Text tone={isHidden ? "muted-foreground" : "foreground"} variant="label">
          {formatText(name)}
        </Text>
        {detail ? (
          <Text tone="muted-foreground" variant="caption">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** At night, each light with its arc and whether it shows from here. By day, the shapes. */
export function VesselLegend({ scene }: { scene: VesselScene }): ReactElement {
  const { formatText } = useTerms();
  const configuration = getConfiguration(scene.configurationId);
  if (scene.timeOfDay === "night") {
    return (
      <View className="gap-2">
        {getLightLegend(configuration).map(({ name, stack }) => {
          const isHidden = !isArcVisible(stack[0].arc, scene.bearingDegrees);
          return (
            <LegendRow
              detail={`${ARC_DEGREES[stack[0].arc]}° · ${isHidden ? "hidden" : "in view"}`}
              isHidden={isHidden}
              isStack={stack.length > 1}
              key={name}
              name={name}
              observation={{ timeOfDay: "night", lights: stack }}
            />
          );
        })}
      </View>
    );
  }
  if (configuration.shapes.length === 0) {
    return <Text tone="muted-foreground">{formatText("She carries no {dayShapes}.")}</Text>;
  }
  return (
    <View className="gap-2">
      {getShapeLegend(configuration).map(({ name, stack }) => (
        <LegendRow
          isStack={stack.length > 1}
          key={name}
          name={name}
          observation={{ timeOfDay: "day", shapes: stack.map((shape) => shape.kind) }}
        />
      ))}
    </View>
  );
}
