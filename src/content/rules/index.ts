import { DEFINITIONS_RULE } from "./definitions";
import { FISHING_ANNEX, FISHING_RULE } from "./fishing";
import { GENERAL_RULES } from "./general";
import { POWER_AND_SAIL_RULES } from "./power-and-sail";
import { SPECIAL_STATUS_RULES } from "./special-status";
import type { Rule } from "./types";

/** The project's study wording of the International rules, in their official order. */
export const RULES: readonly Rule[] = [
  DEFINITIONS_RULE,
  ...GENERAL_RULES,
  ...POWER_AND_SAIL_RULES,
  FISHING_RULE,
  ...SPECIAL_STATUS_RULES,
  FISHING_ANNEX,
];

export function getRule(ruleId: string): Rule {
  const rule = RULES.find(({ id }) => id === ruleId);
  if (!rule) {
    throw new Error(`Unknown ruleId "${ruleId}"`);
  }
  return rule;
}
