import { Skia } from "@shopify/react-native-skia";
import { formatDegrees, getBearingName } from "@/lib/colregs/visibility";
import { recordPicture } from "../record-picture";
import { drawArcScene } from "./arc-scene";
import { drawArcsDiagram, getInsetCircle } from "./arcs-diagram";
import { drawVesselBackdrop } from "./backdrop";
import { drawStill, renderImage } from "./still";
import { drawVessel } from "./vessel";

/** The paths from `value` to each captured function that is not a worklet or is not defined yet. */
function findUnsafeCaptures(value, path) {
  if (value === undefined || (typeof value === "function" && !value.__workletHash)) {
    return [path];
  }
  const captures = typeof value === "function" ? value.__closure : value;
  if (value === Skia || captures === null || typeof captures !== "object") {
    return [];
  }
  return Object.entries(captures).flatMap(([name, capture]) =>
    findUnsafeCaptures(capture, `${path} > ${name}`)
  );
}

it.each(
  Object.entries({
    drawArcScene,
    drawArcsDiagram,
    drawVessel,
    drawVesselBackdrop,
    formatDegrees,
    getBearingName,
    getInsetCircle,
    recordPicture,
  })
)("%s reaches only worklets and plain data", (name, worklet) => {
  expect(findUnsafeCaptures(worklet, name)).toEqual([]);
});

it.each(["night", "day"])("releases every paint, path and shader of a %s picture", (timeOfDay) => {
  const factories = [
    jest.spyOn(Skia, "Paint"),
    jest.spyOn(Skia.Path, "Polygon"),
    jest.spyOn(Skia.Path, "MakeFromSVGString"),
    jest.spyOn(Skia.Shader, "MakeLinearGradient"),
    jest.spyOn(Skia.Shader, "MakeRadialGradient"),
  ];
  const size = { width: 120, height: 100 };
  const scene = {
    kind: "vessel",
    configurationId: "towing-under-50m-long-tow",
    timeOfDay,
    bearingDegrees: 50,
  };
  renderImage(
    Skia,
    { ...size, pixelRatio: 1 },
    (context) =>
      drawStill(context, scene, {
        ...size,
        isRevealed: true,
        hasLightLabels: true,
        framing: "card",
      }),
    () => null
  );
  const isDeletedFlags = factories.flatMap((factory) =>
    factory.mock.results.map(({ value }) => value.ref.isDeleted())
  );
  jest.restoreAllMocks();
  expect(new Set(isDeletedFlags)).toEqual(new Set([true]));
});
