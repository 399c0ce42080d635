import { getCardDefinition } from "@/content/cards/definitions";
import { type VesselPicture, VIEWS } from "@/content/cards/pictures";
import { getConfiguration } from "@/content/configurations";
import type { Card } from "@/content/types";
import { isLegibleBearing } from "@/lib/colregs/legibility";
import type { Scene, VesselScene } from "@/lib/colregs/types";
import { normalizeBearing } from "@/lib/colregs/visibility";
import { shuffleItems } from "@/lib/study/random";
import type { RandomSource } from "@/lib/study/types";

/** Returns each whole degree of the picture's view. A bearing on the port bow may be negative. */
function listViewBearings(picture: VesselPicture): number[] {
  const { fromDegrees, toDegrees } = VIEWS[picture.view];
  return Array.from({ length: toDegrees - fromDegrees + 1 }, (_, index) => fromDegrees + index);
}

function createScene(picture: VesselPicture, signedBearingDegrees: number): VesselScene {
  const { configurationId, timeOfDay, isSignalOnly } = picture;
  const bearingDegrees = normalizeBearing(signedBearingDegrees);
  return { kind: "vessel", configurationId, timeOfDay, bearingDegrees, isSignalOnly };
}

function isLegibleScene({ configurationId, timeOfDay, bearingDegrees }: VesselScene): boolean {
  return isLegibleBearing(getConfiguration(configurationId), timeOfDay, bearingDegrees);
}

function findFirstLegibleScene(picture: VesselPicture, bearings: readonly number[]): VesselScene {
  const bearing = bearings.find((candidate) => isLegibleScene(createScene(picture, candidate)));
  if (bearing === undefined) {
    throw new Error(
      `configurationId "${picture.configurationId}" has no legible bearing in view "${picture.view}"`
    );
  }
  return createScene(picture, bearing);
}

/** Returns one of the card's legible scenes, each with the same probability. */
export function pickCardScene(card: Card, random: RandomSource): Scene {
  const { picture } = getCardDefinition(card.id);
  return picture.kind === "arc"
    ? picture
    : findFirstLegibleScene(picture, shuffleItems(listViewBearings(picture), random));
}

/** Returns the legible scene nearest to the typical bearing of the card's view. */
export function getCardThumbnailScene(card: Card): Scene {
  const { picture } = getCardDefinition(card.id);
  if (picture.kind === "arc") {
    return picture;
  }
  const { thumbnailDegrees } = VIEWS[picture.view];
  const bearings = listViewBearings(picture).sort(
    (left, right) => Math.abs(left - thumbnailDegrees) - Math.abs(right - thumbnailDegrees)
  );
  return findFirstLegibleScene(picture, bearings);
}

/** Returns every scene that pickCardScene can return for the card. */
export function listCardScenes(card: Card): Scene[] {
  const { picture } = getCardDefinition(card.id);
  return picture.kind === "arc"
    ? [picture]
    : listViewBearings(picture)
        .map((bearing) => createScene(picture, bearing))
        .filter(isLegibleScene);
}
