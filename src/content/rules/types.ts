import type { TimeOfDay } from "@/lib/colregs/types";

/** Every text in a rule is a template with term placeholders. */
export interface Subparagraph {
  /** The official number, such as "(ii)"; empty for an item of an unnumbered list. */
  label: string;
  text: string;
}

export interface Paragraph {
  /** The official number, such as "(b)" or "2(a)"; empty in a rule that has one paragraph. */
  label: string;
  heading: string;
  text?: string;
  subparagraphs?: readonly Subparagraph[];
  /** Configurations that illustrate the paragraph although they cite another. */
  exampleIds?: readonly string[];
  /** The view of its illustrations, where the usual one (night, starboard bow) misses the point. */
  timeOfDay?: TimeOfDay;
  bearingDegrees?: number;
}

export interface Rule {
  id: string;
  /** The citation of the whole rule: "27" or "Annex II". */
  citation: string;
  title: string;
  introduction?: string;
  paragraphs: readonly Paragraph[];
}
