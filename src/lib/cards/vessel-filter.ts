import { OPTIONS_BY_TERM_KEY } from "@/content/cards/options";
import type { VesselFilter } from "@/content/cards/options/types";
import { PARENT_KINDS, type VesselKind } from "@/content/cards/vessel-kinds";
import {
  CONFIGURATION_IDS_BY_FREQUENCY,
  TRAITS_BY_CONFIGURATION_ID,
  type VesselTraits,
} from "@/content/cards/vessel-traits";

const TRAITS: Readonly<Record<string, VesselTraits>> = TRAITS_BY_CONFIGURATION_ID;

export function getVesselTraits(configurationId: string): VesselTraits {
  const traits = TRAITS[configurationId];
  if (!traits) {
    throw new Error(`configurationId "${configurationId}" has no entry in vessel-traits.ts`);
  }
  return traits;
}

function isAnyOfKinds(kind: VesselKind, kinds: readonly VesselKind[]): boolean {
  return kinds.some((candidate) => candidate === kind || PARENT_KINDS[kind]?.includes(candidate));
}

export function matchesFilter(configurationId: string, filter: VesselFilter): boolean {
  const [kind, motion, size] = getVesselTraits(configurationId);
  return (
    (!filter.kinds || isAnyOfKinds(kind, filter.kinds)) &&
    !(filter.excludedKinds && isAnyOfKinds(kind, filter.excludedKinds)) &&
    (!filter.motions || filter.motions.includes(motion)) &&
    (!filter.size || size === "any" || size === filter.size)
  );
}

/** Whether the filter matches by the configuration's own kind, not only by a parent kind. */
export function matchesOwnKind(configurationId: string, filter: VesselFilter): boolean {
  return (
    matchesFilter(configurationId, filter) &&
    (!filter.kinds || filter.kinds.includes(getVesselTraits(configurationId)[0]))
  );
}

/** Returns the most common vessel first. */
export function listMatchingConfigurationIds(filter: VesselFilter): string[] {
  return CONFIGURATION_IDS_BY_FREQUENCY.filter((configurationId) =>
    matchesFilter(configurationId, filter)
  );
}

/** Returns null when the option describes no vessel. */
export function getOptionFilter(termKey: string): VesselFilter | null {
  const claim = OPTIONS_BY_TERM_KEY.get(termKey)?.claim;
  return claim?.type === "vessel" ? claim : null;
}

/** Returns every configuration of which the option is true. */
export function getOptionConfigurationIds(termKey: string): string[] {
  const filter = getOptionFilter(termKey);
  return filter ? listMatchingConfigurationIds(filter) : [];
}
