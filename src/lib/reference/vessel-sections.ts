import { CATEGORIES } from "@/content/categories";
import { getConfiguration } from "@/content/configurations";
import { formatCitation } from "@/content/rules/citations";
import type { BearingSector } from "@/content/types";
import type { Vessel } from "@/content/vessels";
import type { IdentifyMatch } from "@/lib/colregs/identify";
import { findLookAlikeScenes, isSameFromAnyBearing } from "@/lib/colregs/look-alikes";
import type { VesselScene } from "@/lib/colregs/types";
import { getBearingName } from "@/lib/colregs/visibility";
import { formatCount } from "@/lib/terms/format-count";
import { getVesselScene } from "./illustrations";

export interface VesselListItem {
  scene: VesselScene;
  subtitle: string;
}

export interface VesselListSection {
  key: string;
  /** A template with term placeholders. */
  title: string;
  data: readonly VesselListItem[];
}

const SECTOR_COUNT = 4;
const ANY_BEARING_TEXT = "From any bearing";

function hasItems(section: VesselListSection): boolean {
  return section.data.length > 0;
}

export function getCategorySections(vessels: readonly Vessel[]): VesselListSection[] {
  return CATEGORIES.map(({ id, name }) => ({
    key: id,
    title: name,
    data: vessels
      .filter((vessel) => vessel.categoryId === id)
      .map(({ configurationId }) => ({
        scene: getVesselScene(configurationId),
        subtitle: formatCitation(getConfiguration(configurationId).citation),
      })),
  })).filter(hasItems);
}

/** Formats sectors as "From astern", "From starboard or port" or "From any bearing". */
function formatSectors(sectors: readonly BearingSector[]): string {
  if (sectors.length === SECTOR_COUNT) {
    return ANY_BEARING_TEXT;
  }
  return `From ${[sectors.slice(0, -1).join(", "), sectors.at(-1)].filter(Boolean).join(" or ")}`;
}

function createMatchItem({ scene, sectors, missingCount }: IdentifyMatch): VesselListItem {
  const noun = scene.timeOfDay === "night" ? "more light" : "more shape";
  const suffix = missingCount > 0 ? ` · ${formatCount(missingCount, noun)}` : "";
  return { scene, subtitle: formatSectors(sectors) + suffix };
}

export function getMatchSections(matches: readonly IdentifyMatch[]): VesselListSection[] {
  const completeItems = matches.filter((match) => match.missingCount === 0).map(createMatchItem);
  const partialItems = matches.filter((match) => match.missingCount > 0).map(createMatchItem);
  return [
    { key: "complete", title: `Shows exactly this · ${completeItems.length}`, data: completeItems },
    { key: "partial", title: `Shows this and more · ${partialItems.length}`, data: partialItems },
  ].filter(hasItems);
}

export function getLookAlikeSections(scene: VesselScene): VesselListSection[] {
  const data = findLookAlikeScenes(scene).map((lookAlike) => ({
    scene: lookAlike,
    subtitle: isSameFromAnyBearing(lookAlike)
      ? ANY_BEARING_TEXT
      : `From ${getBearingName(lookAlike.bearingDegrees).toLowerCase()}`,
  }));
  return [{ key: "look-alikes", title: "Could also be", data }].filter(hasItems);
}
