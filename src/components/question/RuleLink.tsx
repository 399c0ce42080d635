import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactElement } from "react";
import { formatCitation } from "@/content/rules/citations";
import { GuardedButton } from "./GuardedButton";

interface RuleLinkProps {
  citation: string;
  onPress: () => void;
}

export function RuleLink({ citation, onPress }: RuleLinkProps): ReactElement {
  return (
    <GuardedButton
      className="self-start"
      icon={BookOpen}
      label={formatCitation(citation)}
      onPress={onPress}
      variant="link"
    />
  );
}
