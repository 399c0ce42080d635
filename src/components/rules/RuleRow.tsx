import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { getRule } from "@/content/rules";
import { formatCitation, getRuleNumber } from "@/content/rules/citations";
import { useTerms } from "@/hooks/useTerms";

interface RuleRowProps {
  ruleId: string;
  /** A paragraph of the rule, named in place of the whole. */
  citation?: string;
  onPress: () => void;
}

export function RuleRow({ ruleId, citation, onPress }: RuleRowProps): ReactElement {
  const { formatText } = useTerms();
  const rule = getRule(ruleId);
  return (
    <ListRow
      leading={<IconTile content={getRuleNumber(rule)} />}
      onPress={onPress}
      subtitle={formatText(rule.title)}
      title={formatCitation(citation ?? rule.citation)}
    />
  );
}
