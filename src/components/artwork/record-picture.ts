import { Skia, type SkPicture } from "@shopify/react-native-skia";
import { type DrawingContext, drawWithContext } from "./drawing/context";

/** Records `draw` on whichever thread calls it. */
export function recordPicture(draw: (context: DrawingContext) => void): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  drawWithContext(Skia, recorder.beginRecording(), draw);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
