import type { Configuration } from "@/lib/colregs/types";
import { ANCHORED_CONFIGURATIONS } from "./anchored";
import { CONSTRAINED_BY_DRAFT_CONFIGURATIONS } from "./constrained-by-draft";
import { DREDGING_CONFIGURATIONS } from "./dredging";
import { FISHING_CONFIGURATIONS } from "./fishing";
import { MINE_CLEARANCE_CONFIGURATIONS } from "./mine-clearance";
import { NOT_UNDER_COMMAND_CONFIGURATIONS } from "./not-under-command";
import { PILOT_CONFIGURATIONS } from "./pilot";
import { POWER_DRIVEN_CONFIGURATIONS } from "./power-driven";
import { RESTRICTED_CONFIGURATIONS } from "./restricted";
import { SAILING_CONFIGURATIONS } from "./sailing";
import { TOWED_CONFIGURATIONS } from "./towed";
import { TOWING_CONFIGURATIONS } from "./towing";

export const CONFIGURATIONS: readonly Configuration[] = [
  ...POWER_DRIVEN_CONFIGURATIONS,
  ...SAILING_CONFIGURATIONS,
  ...TOWING_CONFIGURATIONS,
  ...TOWED_CONFIGURATIONS,
  ...FISHING_CONFIGURATIONS,
  ...NOT_UNDER_COMMAND_CONFIGURATIONS,
  ...RESTRICTED_CONFIGURATIONS,
  ...DREDGING_CONFIGURATIONS,
  ...MINE_CLEARANCE_CONFIGURATIONS,
  ...CONSTRAINED_BY_DRAFT_CONFIGURATIONS,
  ...PILOT_CONFIGURATIONS,
  ...ANCHORED_CONFIGURATIONS,
];

const CONFIGURATIONS_BY_ID = new Map(
  CONFIGURATIONS.map((configuration) => [configuration.id, configuration])
);

export function getConfiguration(configurationId: string): Configuration {
  const configuration = CONFIGURATIONS_BY_ID.get(configurationId);
  if (!configuration) {
    throw new Error(`Unknown configurationId "${configurationId}".`);
  }
  return configuration;
}
