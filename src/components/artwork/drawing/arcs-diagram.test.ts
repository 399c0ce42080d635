import { CONFIGURATIONS } from "@/content/configurations";
import { projectLights, SMALLEST_CARD_SIZE } from "@/lib/colregs/projection";
import { getInsetCircle } from "./arcs-diagram";

const BEARINGS = Array.from({ length: 72 }, (_, index) => index * 5);

it.each([
  SMALLEST_CARD_SIZE,
  { width: 288, height: 260 },
  { width: 343, height: 257 },
  { width: 358, height: 340 },
  { width: 398, height: 380 },
])("covers no light with the inset on a card of $width × $height", (size) => {
  const inset = getInsetCircle(size);
  const isCovered = ({ x, y, radius }) =>
    Math.hypot(x - inset.x, y - inset.y) < inset.radius + radius;
  const covered = CONFIGURATIONS.filter((configuration) =>
    BEARINGS.some((bearingDegrees) =>
      projectLights(configuration, bearingDegrees, size).some(isCovered)
    )
  );
  expect(covered.map(({ id }) => id)).toEqual([]);
});
