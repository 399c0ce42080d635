import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { getConfiguration } from "@/content/configurations";
import { projectLights, projectShapes, SMALLEST_CARD_SIZE } from "@/lib/colregs/projection";
import { drawStill, renderImage } from "./still";

const SIZE = SMALLEST_CARD_SIZE;
const PIXEL_RATIO = 2;

/** Returns a function that reads the [red, green, blue] at a point of the rendered scene. */
function renderPixels(scene, options = {}) {
  const info = {
    width: SIZE.width * PIXEL_RATIO,
    height: SIZE.height * PIXEL_RATIO,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const pixels = renderImage(
    Skia,
    { ...SIZE, pixelRatio: PIXEL_RATIO },
    (context) =>
      drawStill(context, scene, {
        ...SIZE,
        isRevealed: false,
        hasLightLabels: false,
        framing: "card",
        ...options,
      }),
    (image) => image.readPixels(0, 0, info)
  );
  return ({ x, y }) => {
    const offset = (Math.floor(y * PIXEL_RATIO) * info.width + Math.floor(x * PIXEL_RATIO)) * 4;
    return [...pixels.slice(offset, offset + 3)];
  };
}

function createScene(configurationId, bearingDegrees, overrides = {}) {
  return {
    kind: "vessel",
    configurationId,
    timeOfDay: "night",
    bearingDegrees,
    ...overrides,
  };
}

function getLights(scene) {
  return projectLights(getConfiguration(scene.configurationId), scene.bearingDegrees, SIZE);
}

function getColorName([red, green, blue]) {
  if (red > 230 && green > 230 && blue > 210) {
    return "white";
  }
  if (red > 230 && green > 170 && blue < 110) {
    return "yellow";
  }
  if (red > 230 && green < 150 && blue < 130) {
    return "red";
  }
  return green > 200 && red < 150 ? "green" : "unlit";
}

/** The colors of the lit runs along one row of the picture, from left to right. */
function scanRow(getPixel, y) {
  const names = Array.from({ length: SIZE.width }, (_, x) => getColorName(getPixel({ x, y })));
  return names.filter((name, x) => name !== "unlit" && name !== names[x - 1]);
}

it.each([
  "power-under-50m",
  "power-under-20m-combined-lantern",
  "sailing-tricolor",
])("draws green on the viewer's left and red on the right for %s head-on", (id) => {
  const scene = createScene(id, 0);
  const { y } = getLights(scene).find(({ light }) => light.arc === "port");
  expect(scanRow(renderPixels(scene), y)).toEqual(["green", "red"]);
});

it("draws a towing light yellow and the sternlight below it white", () => {
  const scene = createScene("towing-under-50m-short-tow", 180);
  const lights = getLights(scene).sort((first, second) => first.y - second.y);
  expect(lights.map(renderPixels(scene)).map(getColorName)).toEqual(["yellow", "white"]);
});

it("leaves a dark gap between the lights of the tallest stack", () => {
  const scene = createScene("restricted-towing-50m-or-more-long-tow", 0);
  const stack = getLights(scene)
    .filter(({ light }) => light.y === 0)
    .sort((first, second) => first.y - second.y);
  const gaps = stack.slice(1).map(({ x, y }, index) => ({ x, y: (y + stack[index].y) / 2 }));
  expect(gaps.map(renderPixels(scene)).map(getColorName)).toEqual(new Array(6).fill("unlit"));
});

it("shows no hull at night before the answer", () => {
  const deckhouse = { x: SIZE.width / 2 + 25, y: 144 };
  const getSkyPixel = renderPixels(createScene("pushed-ahead", 180));
  expect(renderPixels(createScene("not-under-command-stopped", 90))(deckhouse)).toEqual(
    getSkyPixel(deckhouse)
  );
});

it.each([
  [false, "unlit"],
  [true, "green"],
])("with isRevealed %s, draws the sidelight of a signal-only scene %s", (isRevealed, expectedColor) => {
  const scene = createScene("fishing-making-way", 60, { isSignalOnly: true });
  const sidelight = getLights(scene).find(({ light }) => light.arc === "starboard");
  expect(getColorName(renderPixels(scene, { isRevealed })(sidelight))).toBe(expectedColor);
});

it("marks a flashing light with rays in a still picture", () => {
  const scene = createScene("air-cushion-under-50m", 180);
  const beacon = getLights(scene).find(({ light }) => light.isFlashing);
  expect(scanRow(renderPixels(scene), beacon.y)).toEqual(["yellow", "yellow", "yellow"]);
});

it("writes a letter beside a light when labels are on", () => {
  const scene = createScene("not-under-command-stopped", 0);
  const [{ y }] = getLights(scene);
  expect(scanRow(renderPixels(scene, { hasLightLabels: true }), y - 2).slice(0, 2)).toEqual([
    "red",
    "white",
  ]);
});

it("draws shapes black", () => {
  const getPixel = renderPixels(createScene("restricted-stopped", 90, { timeOfDay: "day" }));
  const shapes = projectShapes(getConfiguration("restricted-stopped"), 90, SIZE);
  expect(Math.max(...shapes.flatMap(getPixel))).toBeLessThan(24);
});

it("draws an arc the same in either color while its color is withheld", () => {
  const getRow = (color) => {
    const getPixel = renderPixels({ kind: "arc", arc: "stern", color, hiddenProperty: "color" });
    return Array.from({ length: SIZE.height }, (_, y) => getPixel({ x: SIZE.width / 2, y }));
  };
  expect(getRow("yellow")).toEqual(getRow("white"));
});
