import { CARDS } from "@/content/cards";
import { OPTIONS_BY_TERM_KEY } from "@/content/cards/options";
import { CONFIGURATIONS } from "@/content/configurations";
import type { Card } from "@/content/types";
import { getOptionConfigurationIds, getOptionFilter } from "@/lib/cards/vessel-filter";
import type { Configuration } from "@/lib/colregs/types";

type ExportedConfiguration = Pick<Configuration, "id" | "lights" | "shapes">;

interface ContentJson {
  configurations: ExportedConfiguration[];
  cards: readonly Card[];
  /** Has an entry for each option that describes a vessel. */
  configurationIdsByTermKey: Record<string, string[]>;
}

export function exportConfiguration({ id, lights, shapes }: Configuration): ExportedConfiguration {
  return {
    id,
    lights: lights.map(({ color, arc, isFlashing, x, y, z }) => ({
      color,
      arc,
      isFlashing,
      x,
      y,
      z,
    })),
    shapes: shapes.map(({ kind, x, y, z }) => ({ kind, x, y, z })),
  };
}

export function buildContentJson(): ContentJson {
  return {
    configurations: CONFIGURATIONS.map(exportConfiguration),
    cards: CARDS,
    configurationIdsByTermKey: Object.fromEntries(
      [...OPTIONS_BY_TERM_KEY.keys()]
        .filter(getOptionFilter)
        .map((termKey) => [termKey, getOptionConfigurationIds(termKey)])
    ),
  };
}
