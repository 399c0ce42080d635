import { getConfiguration } from "@/content/configurations";
import { getParagraphCitation, isWithinCitation } from "@/content/rules/citations";
import type { Paragraph, Rule } from "@/content/rules/types";
import { VESSELS } from "@/content/vessels";
import { BOW_BEARING_DEGREES } from "@/lib/colregs/identify";
import type { TimeOfDay, VesselScene } from "@/lib/colregs/types";

/** The defaults give the scene of a thumbnail: at night, from the starboard bow. */
export function getVesselScene(
  configurationId: string,
  timeOfDay: TimeOfDay = "night",
  bearingDegrees: number = BOW_BEARING_DEGREES
): VesselScene {
  return { kind: "vessel", configurationId, timeOfDay, bearingDegrees };
}

/** Returns the paragraph's own examples, then every vessel that cites it. */
export function getParagraphScenes(rule: Rule, paragraph: Paragraph): VesselScene[] {
  const paragraphCitation = getParagraphCitation(rule, paragraph);
  const citingIds = VESSELS.map((vessel) => vessel.configurationId).filter((configurationId) =>
    isWithinCitation(getConfiguration(configurationId).citation, paragraphCitation)
  );
  return [...(paragraph.exampleIds ?? []), ...citingIds].map((configurationId) =>
    getVesselScene(configurationId, paragraph.timeOfDay, paragraph.bearingDegrees)
  );
}
