import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { cx } from "class-variance-authority";
import Repeat from "lucide-react-native/icons/repeat";
import { type ReactElement, useRef } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { getRule } from "@/content/rules";
import {
  findCitedParagraph,
  formatCitation,
  getParagraphCitation,
  getRuleId,
  getRuleNumber,
} from "@/content/rules/citations";
import type { Rule } from "@/content/rules/types";
import { useTerms } from "@/hooks/useTerms";
import { getParagraphScenes } from "@/lib/reference/illustrations";
import type { RulePanelReason } from "@/lib/study/session";
import { ParagraphText } from "./ParagraphText";
import { ParagraphThumbnails } from "./ParagraphThumbnails";
import { StudyWordingNote } from "./StudyWordingNote";

const REASON_TEXTS: Readonly<Record<RulePanelReason, string>> = {
  "second-miss": "Second miss in this category",
  "mastered-miss": "You had mastered this card",
};

/** The header does not scroll, so its text is capped to leave room for the rule. */
const HEADER_MAX_FONT_SCALE = 1.3;

interface RulePanelRequest {
  citation: string;
  reason?: RulePanelReason;
}

function PanelHeader({ rule, reason }: { rule: Rule; reason?: RulePanelReason }): ReactElement {
  const { formatText } = useTerms();
  return (
    <View className="gap-2.5 px-4 pb-3">
      <View className="flex-row items-center gap-3">
        <IconTile content={getRuleNumber(rule)} size="large" />
        <View className="flex-1">
          <Text maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} role="heading" variant="heading">
            {formatCitation(rule.citation)}
          </Text>
          <Text
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            tone="muted-foreground"
            variant="caption"
          >
            {formatText(rule.title)}
          </Text>
        </View>
      </View>
      {reason && (
        <View className="flex-row items-center gap-2">
          <Icon icon={Repeat} size={16} tone="warning" />
          <Text
            className="flex-1"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            tone="warning"
            variant="label"
          >
            {REASON_TEXTS[reason]}
          </Text>
        </View>
      )}
    </View>
  );
}

function PanelParagraphs({ rule, citation }: { rule: Rule; citation: string }): ReactElement {
  const { formatText } = useTerms();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const citedOffsetRef = useRef(0);
  const citedParagraph = findCitedParagraph(rule, citation);

  // The paragraph, the content and the viewport are measured in any order, so each event scrolls.
  const scrollToCitedParagraph = (): void =>
    scrollRef.current?.scrollTo({ y: citedOffsetRef.current, animated: false });
  const handleCitedLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    citedOffsetRef.current = nativeEvent.layout.y;
    scrollToCitedParagraph();
  };

  return (
    <BottomSheetScrollView
      onContentSizeChange={scrollToCitedParagraph}
      onLayout={scrollToCitedParagraph}
      ref={scrollRef}
    >
      {rule.introduction ? (
        <Text className="px-7.5 pb-2" tone="muted-foreground">
          {formatText(rule.introduction)}
        </Text>
      ) : null}
      {rule.paragraphs.map((paragraph) => {
        const isCited = paragraph === citedParagraph;
        const [scene] = getParagraphScenes(rule, paragraph);
        return (
          <View
            className={cx("mx-4 rounded-surface p-3.5", isCited && "bg-primary-soft")}
            key={paragraph.label}
            onLayout={isCited ? handleCitedLayout : undefined}
            testID={isCited ? "cited-paragraph" : undefined}
          >
            <ParagraphText
              citedLabel={
                isCited ? citation.slice(getParagraphCitation(rule, paragraph).length) : undefined
              }
              paragraph={paragraph}
              trailing={scene && <ParagraphThumbnails scene={scene} />}
            />
          </View>
        );
      })}
      <View className="px-4 pb-2">
        <StudyWordingNote />
      </View>
    </BottomSheetScrollView>
  );
}

interface RulePanelProps {
  /** Null closes the panel. */
  request: RulePanelRequest | null;
  onClose: () => void;
}

/** The whole rule in a sheet, opened at the cited paragraph. */
export function RulePanel({ request, onClose }: RulePanelProps): ReactElement {
  const rule = request && getRule(getRuleId(request.citation));
  return (
    <Sheet isOpen={request !== null} onClose={onClose} size="tall">
      {request && rule && (
        <View className="flex-1" testID="rule-panel">
          <PanelHeader reason={request.reason} rule={rule} />
          <PanelParagraphs citation={request.citation} key={request.citation} rule={rule} />
          <View className="px-4 pt-2">
            <Button label="Got it" onPress={onClose} />
          </View>
        </View>
      )}
    </Sheet>
  );
}
