import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import { getDrawingPosition } from "@/lib/colregs/projection";
import { getBounds } from "@/lib/mesh/depth-order";
import { createRevealedModel, createUnrevealedModel } from "./vessel-model";

const REACH_UNITS = 6;

function getFaces(model) {
  return model.parts.flatMap((part) => part.faces);
}

/** Whether a polygon or a single line of `model` comes within reach of `position`. */
function isSupported(model, position) {
  const pieces = getFaces(model).flatMap(({ kind, points }) =>
    kind === "polygon"
      ? [points]
      : points
          .filter((_, index) => index % 2 === 0)
          .map((_, index) => points.slice(2 * index, 2 * index + 2))
  );
  return pieces
    .map(getBounds)
    .some((bounds) =>
      ["x", "y", "z"].every(
        (axis) =>
          position[axis] >= bounds[axis][0] - REACH_UNITS &&
          position[axis] <= bounds[axis][1] + REACH_UNITS
      )
    );
}

it.each([
  ["light", "lights", (configuration) => createRevealedModel(configuration, "night")],
  ["shape", "shapes", (configuration) => createRevealedModel(configuration, "day")],
  ["shape before the answer", "shapes", createUnrevealedModel],
])("leaves no %s in mid-air", (_name, key, createModel) => {
  const unsupported = CONFIGURATIONS.filter((configuration) => {
    const model = createModel(configuration);
    return !configuration[key].every((item) =>
      isSupported(model, getDrawingPosition(configuration, item))
    );
  });
  expect(unsupported.map(({ id }) => id)).toEqual([]);
});

it("gives every face finite points, which native Skia requires at least one of", () => {
  const faces = CONFIGURATIONS.flatMap((configuration) =>
    getFaces(createRevealedModel(configuration, "night"))
  );
  expect(
    faces.filter(({ points }) => points.length === 0 || !points.flat().every(Number.isFinite))
  ).toEqual([]);
});

it.each([
  "trawling-under-50m-stopped",
  "dredging-stopped-obstruction-port",
  "mine-clearance-under-50m",
  "towing-under-50m-long-tow",

  "aground-under-50m",
])("shows %s on the plain workboat before the answer", (id) => {
  const getPolygons = (configurationId) =>
    getFaces(createUnrevealedModel(getConfiguration(configurationId)))
      .filter(({ kind }) => kind === "polygon")
      .map(({ color, points }) => `${color} ${points}`);
  expect(getPolygons(id)).toEqual(getPolygons("not-under-command-stopped"));
});
