import { LIGHT_OPTIONS } from "./lights";
import type { Option } from "./types";
import { VESSEL_OPTIONS } from "./vessels";

const OPTIONS = { ...LIGHT_OPTIONS, ...VESSEL_OPTIONS };

export type OptionId = keyof typeof OPTIONS;

export function getOptionTermKey(optionId: string): string {
  return `option.${optionId}`;
}

/** The options that cards share. A recall card's options belong to that card and are not here. */
export const OPTIONS_BY_TERM_KEY: ReadonlyMap<string, Option> = new Map(
  Object.entries(OPTIONS).map(([optionId, option]) => [getOptionTermKey(optionId), option])
);
