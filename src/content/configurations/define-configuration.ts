import type { Hull } from "@/content/hulls/types";
import type { Configuration } from "@/lib/colregs/types";

export type Display = Pick<Configuration, "lights"> &
  Partial<Pick<Configuration, "shapes" | "scenery" | "companion">>;

/** One row of a configuration table. `createDisplay` places the lights and shapes on `hull`. */
export function defineConfiguration(
  id: string,
  citation: string,
  hull: Hull,
  createDisplay: (hull: Hull) => Display
): Configuration {
  return { id, citation, hullId: hull.id, shapes: [], ...createDisplay(hull) };
}
