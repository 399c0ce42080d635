import { CATEGORIES_BY_ID } from "@/content/categories";
import type { ExamScope } from "@/lib/study/types";

/** Returns a template with term placeholders. */
export function getScopeName(scope: ExamScope): string {
  if (scope === "entry") {
    return "Entry deck";
  }
  return scope === "all" ? "Whole library" : CATEGORIES_BY_ID[scope].name;
}
