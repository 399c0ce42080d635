import { getConfiguration } from "@/content/configurations";
import { FLASH_CYCLE_MS, FLASH_STEP_COUNT, isLit } from "./flashing";

function getPatterns(configurationId) {
  return getConfiguration(configurationId)
    .lights.filter((light) => light.isFlashing)
    .map((light) =>
      Array.from({ length: FLASH_STEP_COUNT }, (_, step) => Number(isLit(light, step))).join("")
    );
}

it("flashes a beacon 120 times a minute", () => {
  const [pattern] = getPatterns("air-cushion-under-50m");
  expect((pattern.match(/10/g).length * 60_000) / FLASH_CYCLE_MS).toBe(120);
});

it("alternates a purse seiner's yellows, each lit for half of the two-second cycle", () => {
  expect(getPatterns("purse-seining-stopped")).toEqual(["11110000", "00001111"]);
});

it("keeps a steady light lit", () => {
  const [light] = getConfiguration("sailing").lights;
  expect([isLit(light, 0), isLit(light, 1)]).toEqual([true, true]);
});
