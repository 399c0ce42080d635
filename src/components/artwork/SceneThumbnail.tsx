import { Skia } from "@shopify/react-native-skia";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Image, PixelRatio, View } from "react-native";
import type { Scene, Size } from "@/lib/colregs/types";
import { useSettings } from "@/lib/store/settings";
import { drawStill, renderImage, type StillOptions } from "./drawing/still";
import { getSceneKey } from "./scene-key";
import { getCachedThumbnail, requestThumbnail } from "./thumbnail-cache";

/** A higher density costs time to encode, and looks the same at thumbnail size. */
const MAX_PIXEL_RATIO = 2.5;

interface SceneThumbnailProps extends Size {
  scene: Scene;
  isRevealed?: boolean;
}

/** A still image of `scene`, hidden from screen readers: the text beside it names the vessel. */
export function SceneThumbnail({
  scene,
  width,
  height,
  isRevealed = false,
}: SceneThumbnailProps): ReactElement {
  const { hasLightLabels } = useSettings();
  const key = [getSceneKey(scene), width, height, isRevealed, hasLightLabels].join("/");
  const [image, setImage] = useState({ key, uri: getCachedThumbnail(key) });

  const renderUri = useEffectEvent((): string => {
    const pixelRatio = Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
    const options: StillOptions = { width, height, isRevealed, hasLightLabels, framing: "tight" };
    const base64 = renderImage(
      Skia,
      { width, height, pixelRatio },
      (context) => drawStill(context, scene, options),
      (snapshot) => snapshot.encodeToBase64()
    );
    return `data:image/png;base64,${base64}`;
  });

  useEffect(
    () =>
      requestThumbnail(key, renderUri, (readyUri) =>
        setImage((previous) =>
          previous.key === key && previous.uri === readyUri ? previous : { key, uri: readyUri }
        )
      ),
    [key]
  );

  const uri = image.key === key ? image.uri : getCachedThumbnail(key);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-tile bg-night"
      style={{ width, height }}
      testID="scene-thumbnail"
    >
      {uri !== undefined && <Image fadeDuration={0} source={{ uri }} style={{ width, height }} />}
    </View>
  );
}
