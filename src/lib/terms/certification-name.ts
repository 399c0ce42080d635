import { ASSOCIATIONS } from "@/content/terms/associations";

/** Returns a name such as "RYA Day Skipper" or "ASA 103". */
export function getCertificationName(associationId: string | null, levelId: string | null): string {
  const association = ASSOCIATIONS.find(({ id }) => id === associationId);
  const level = association?.levels.find(({ id }) => id === levelId);
  if (!(association && level)) {
    return "No course chosen";
  }
  return level.name.startsWith(association.shortName)
    ? level.name
    : `${association.shortName} ${level.name}`;
}
