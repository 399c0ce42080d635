import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import { projectLights, projectShapes, SMALLEST_CARD_SIZE } from "./projection";

const CARD_SIZES = [SMALLEST_CARD_SIZE, { width: 358, height: 340 }, { width: 398, height: 380 }];
const BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const CHIP_BOTTOM = 38;

function findLight(configurationId, bearingDegrees, color) {
  return projectLights(getConfiguration(configurationId), bearingDegrees, SMALLEST_CARD_SIZE).find(
    ({ light }) => light.color === color
  );
}

/** The id and bearing of each picture for which `isFaulty` is true. */
function findPictures(isFaulty) {
  return CONFIGURATIONS.flatMap((configuration) =>
    BEARINGS.filter((bearingDegrees) => isFaulty(configuration, bearingDegrees)).map(
      (bearingDegrees) => `${configuration.id} ${bearingDegrees}`
    )
  );
}

it.each([
  "power-under-50m",
  "power-under-20m-combined-lantern",
  "sailing-tricolor",
])("puts the green of %s clear to the left of her red head-on", (id) => {
  const green = findLight(id, 0, "green");
  expect(findLight(id, 0, "red").x - green.x).toBeGreaterThan(2 * green.radius);
});

it("points the bow to the right when green shows", () => {
  const [forward, after] = projectLights(
    getConfiguration("power-50m-or-more"),
    90,
    SMALLEST_CARD_SIZE
  );
  expect(forward.x).toBeGreaterThan(after.x);
});

it("never draws a light above one that is higher on the vessel", () => {
  expect(
    findPictures((configuration, bearingDegrees) => {
      const lights = projectLights(configuration, bearingDegrees, SMALLEST_CARD_SIZE);
      return lights.some((first) =>
        lights.some((second) => first.light.z > second.light.z && first.y >= second.y)
      );
    })
  ).toEqual([]);
});

it.each(
  CARD_SIZES
)("keeps every light inside a card of $width × $height and below its chip", (size) => {
  expect(
    findPictures((configuration, bearingDegrees) =>
      projectLights(configuration, bearingDegrees, size).some(
        ({ x, y, radius }) => x < radius || x > size.width - radius || y - radius < CHIP_BOTTOM
      )
    )
  ).toEqual([]);
});

it.each(
  CARD_SIZES
)("keeps every shape inside a card of $width × $height and below its chip", (size) => {
  expect(
    findPictures((configuration, bearingDegrees) =>
      projectShapes(configuration, bearingDegrees, size).some(
        ({ x, y, width, height }) =>
          x < width / 2 || x > size.width - width / 2 || y - height / 2 < CHIP_BOTTOM
      )
    )
  ).toEqual([]);
});

it("draws a diamond twice as tall as wide", () => {
  const [diamond] = projectShapes(getConfiguration("dracone"), 90, SMALLEST_CARD_SIZE);
  expect(diamond.height).toBe(2 * diamond.width);
});

it("joins the fishing cones at their apexes", () => {
  const [upper, lower] = projectShapes(getConfiguration("fishing-stopped"), 60, SMALLEST_CARD_SIZE);
  expect(lower.y - upper.y).toBeCloseTo(upper.height);
});
