import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import initCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import type { SkiaApi } from "@/components/artwork/drawing/context";

let skiaPromise: Promise<SkiaApi> | undefined;

/** Skia for Node, backed by CanvasKit. It loads once. */
export function loadSkia(): Promise<SkiaApi> {
  // The package declares its types once for each build, and the two are not assignable.
  skiaPromise ??= initCanvasKit().then((canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi);
  return skiaPromise;
}
