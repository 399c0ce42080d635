import { CATEGORIES } from "../categories";
import type { CategoryId } from "../types";
import { POWER_AND_SAIL_ROWS } from "./power-and-sail";
import type { VesselRows } from "./rows";
import { SPECIAL_STATUS_ROWS } from "./special-status";
import { WORKING_ROWS } from "./working";

/** The wording of one configuration. `name` and `note` are templates with term placeholders. */
export interface Vessel {
  configurationId: string;
  name: string;
  categoryId: CategoryId;
  note: string | null;
}

const ROWS: VesselRows = { ...POWER_AND_SAIL_ROWS, ...WORKING_ROWS, ...SPECIAL_STATUS_ROWS };

/** In category order. */
export const VESSELS: readonly Vessel[] = CATEGORIES.flatMap(({ id: categoryId }) =>
  (ROWS[categoryId] ?? []).map(([configurationId, name, note = null]) => ({
    configurationId,
    name,
    categoryId,
    note,
  }))
);

const VESSELS_BY_ID = new Map(VESSELS.map((vessel) => [vessel.configurationId, vessel]));

export function getVessel(configurationId: string): Vessel {
  const vessel = VESSELS_BY_ID.get(configurationId);
  if (!vessel) {
    throw new Error(`Unknown configurationId "${configurationId}"`);
  }
  return vessel;
}
