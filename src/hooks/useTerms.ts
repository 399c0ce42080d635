import { useMemo } from "react";
import { useSettings } from "@/lib/store/settings";
import { formatText, getTerm } from "@/lib/terms/format-text";
import { getTermSet } from "@/lib/terms/term-sets";

interface Terms {
  formatText: (template: string) => string;
  getTerm: (termKey: string) => string;
}

/** Returns the text functions bound to the term set of the selected certification. */
export function useTerms(): Terms {
  const { association, level } = useSettings();
  return useMemo(() => {
    const termSet = getTermSet(association, level);
    return {
      formatText: (template) => formatText(termSet, template),
      getTerm: (termKey) => getTerm(termSet, termKey),
    };
  }, [association, level]);
}
