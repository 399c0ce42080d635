import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Paragraph } from "@/content/rules/types";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTerms } from "@/hooks/useTerms";

/** The widths of the label column at a font scale of 1. */
const NUMBER_WIDTH = 28;
const BULLET_WIDTH = 14;
/** Below this window width, divided by the font scale, `trailing` moves under the heading. */
const INLINE_TRAILING_MIN_WIDTH = 290;

interface ParagraphTextProps {
  paragraph: Paragraph;
  /** The label of the subparagraph to emphasize, such as "(iv)". */
  citedLabel?: string;
  /** Shown beside the heading. */
  trailing?: ReactNode;
}

/** One paragraph of a rule in the active terms, for the Rule panel and the rule book alike. */
export function ParagraphText({
  paragraph,
  citedLabel,
  trailing,
}: ParagraphTextProps): ReactElement {
  const { formatText } = useTerms();
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const isCompact = useIsCompact(INLINE_TRAILING_MIN_WIDTH);
  return (
    <View className="gap-2">
      <View className={isCompact ? "gap-2" : "flex-row items-center justify-between gap-2"}>
        <Text className="shrink" role="heading" variant="strong">
          {`${paragraph.label} ${formatText(paragraph.heading)}`.trim()}
        </Text>
        {trailing}
      </View>
      {paragraph.text ? <Text>{formatText(paragraph.text)}</Text> : null}
      {paragraph.subparagraphs?.map(({ label, text }) => {
        const isCited = label !== "" && label === citedLabel;
        return (
          <View accessible className="flex-row items-baseline" key={label + text}>
            <Text
              style={{ width: (label ? NUMBER_WIDTH : BULLET_WIDTH) * fontScale }}
              tone={isCited ? "primary" : "muted-foreground"}
              variant={isCited ? "label" : "caption"}
            >
              {label || "•"}
            </Text>
            <Text className="flex-1" variant={isCited ? "strong" : "body"}>
              {formatText(text)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
