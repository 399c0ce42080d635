import type { Light } from "./types";

/** One cycle holds four flashes, which is 120 a minute (Rule 21(f)), and one alternation. */
export const FLASH_CYCLE_MS = 2000;
export const FLASH_STEP_COUNT = 8;

/** Whether `light` is on during step `flashStep`, from 0 to `FLASH_STEP_COUNT` - 1, of a cycle. */
export function isLit({ isFlashing, alternatePhase }: Light, flashStep: number): boolean {
  "worklet";
  if (!isFlashing) {
    return true;
  }
  if (alternatePhase === undefined) {
    return flashStep % 2 === 0;
  }
  return Math.floor((2 * flashStep) / FLASH_STEP_COUNT) === alternatePhase;
}
