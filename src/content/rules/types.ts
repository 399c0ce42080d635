import type { TimeOfDay } from "@/lib/colregs/types";

interface Subparagraph {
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
  /** With bearingDegrees, overrides the default view of its illustrations (night, starboard bow). */
  timeOfDay?: TimeOfDay;
  bearingDegrees?: number;
}

/** Every text in a rule is a template with term placeholders. */
export interface Rule {
  id: string;
  /** The citation of the whole rule: "27" or "Annex II". */
  citation: string;
  title: string;
  introduction?: string;
  paragraphs: readonly Paragraph[];
}
