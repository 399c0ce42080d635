import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { describeScene } from "@/lib/colregs/describe";
import { SceneThumbnail } from "./SceneThumbnail";

/** A thumbnail that a screen reader describes, for a picture that no text beside it explains. */
export function DescribedThumbnail(props: ComponentProps<typeof SceneThumbnail>): ReactElement {
  return (
    <View
      accessible
      aria-label={describeScene(props.scene)}
      role="img"
      testID="described-thumbnail"
    >
      <SceneThumbnail {...props} />
    </View>
  );
}
