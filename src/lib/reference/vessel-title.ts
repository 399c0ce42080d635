import { capitalizeText } from "@/lib/terms/letter-case";

/** The most characters that fit a screen's header in two lines on a small phone. */
const MAX_TITLE_LENGTH = 36;

/** Cuts a long vessel name at its first comma; a short one stays whole, with no `detail`. */
export function splitVesselName(name: string): { title: string; detail: string | null } {
  const commaIndex = name.indexOf(", ");
  if (name.length <= MAX_TITLE_LENGTH || commaIndex < 0) {
    return { title: name, detail: null };
  }
  return { title: name.slice(0, commaIndex), detail: capitalizeText(name.slice(commaIndex + 2)) };
}
