import { useState } from "react";

interface RulePanelState {
  openRule: (citation: string) => void;
  rulePanelProps: { request: { citation: string } | null; onClose: () => void };
}

/** Holds the citation at which a RulePanel is open. */
export function useRulePanel(): RulePanelState {
  const [citation, setCitation] = useState<string | null>(null);
  return {
    openRule: setCitation,
    rulePanelProps: {
      request: citation === null ? null : { citation },
      onClose: () => setCitation(null),
    },
  };
}
