import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useTerms } from "@/hooks/useTerms";

export function StudyWordingNote(): ReactElement {
  const { formatText } = useTerms();
  return (
    <Text className="px-3 pt-2 text-center" tone="muted-foreground" variant="caption">
      {formatText("This is a study wording, not the legal text of the {rulesName}.")}
    </Text>
  );
}
