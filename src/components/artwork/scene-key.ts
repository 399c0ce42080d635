import type { Scene } from "@/lib/colregs/types";

/** A string that is equal for equal scenes. */
export function getSceneKey(scene: Scene): string {
  return scene.kind === "arc"
    ? [scene.arc, scene.color, scene.hiddenProperty].join("/")
    : [
        scene.configurationId,
        scene.timeOfDay,
        scene.bearingDegrees,
        scene.isSignalOnly === true,
      ].join("/");
}
