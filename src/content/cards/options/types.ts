import type { LightArc, LightColor } from "@/lib/colregs/types";
import type { VesselKind } from "../vessel-kinds";
import type { Motion, VesselSize } from "../vessel-traits";

/** Selects the configurations that meet every condition given. */
export interface VesselFilter {
  kinds?: readonly VesselKind[];
  excludedKinds?: readonly VesselKind[];
  motions?: readonly Motion[];
  size?: Exclude<VesselSize, "any">;
}

/** What an option asserts, in a form that the fairness tests can evaluate against a picture. */
export type Claim =
  | ({ type: "vessel" } & VesselFilter)
  | { type: "heading"; heading: "toward" | "away" | "left" | "right" }
  | { type: "clear-side"; side: "left" | "right" | "both" | "neither" }
  | { type: "light-name"; arc: LightArc; color?: LightColor }
  | { type: "light-color"; color: LightColor }
  | { type: "light-angle"; degrees: number };

export interface Option {
  /** A template with term placeholders. */
  text: string;
  claim: Claim;
}
