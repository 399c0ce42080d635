import FastForward from "lucide-react-native/icons/fast-forward";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";
import { HeroArtwork } from "@/components/artwork/HeroArtwork";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { SessionKind } from "@/lib/store/session";
import { useSettings } from "@/lib/store/settings";
import type { DueCounts } from "@/lib/study/session-queue";
import { formatCount } from "@/lib/terms/format-count";

/** Larger text would run across the ship. */
const MAX_CAPTION_SCALE = 1.3;

interface DuePanelProps {
  dueCounts: DueCounts;
  onStart: (kind: SessionKind) => void;
}

function formatBreakdown({ reviewCount, newCount }: DueCounts, cardsPerSession: number): string {
  if (reviewCount > cardsPerSession) {
    return `${cardsPerSession} in each session`;
  }
  const parts = [
    reviewCount > 0 && formatCount(reviewCount, "review"),
    newCount > 0 && `${newCount} new`,
  ];
  return parts.filter(Boolean).join(" · ") || "All caught up";
}

export function DuePanel({ dueCounts, onStart }: DuePanelProps): ReactElement {
  const dueCount = dueCounts.reviewCount + dueCounts.newCount;
  const dueLabel = dueCount === 1 ? "card due" : "cards due";
  const breakdown = formatBreakdown(dueCounts, useSettings().cardsPerSession);
  return (
    <View className="overflow-hidden rounded-artwork border border-night-border bg-night">
      <View className="absolute top-0 right-0 left-0 h-[228px]">
        <HeroArtwork variant="home" />
      </View>
      <View
        accessible
        aria-label={`${dueCount} ${dueLabel}: ${breakdown}`}
        className="min-h-[158px] p-4"
      >
        <Text tone="night-foreground" variant="display">
          {dueCount}
        </Text>
        <Text maxFontSizeMultiplier={MAX_CAPTION_SCALE} tone="night-foreground" variant="strong">
          {dueLabel}
        </Text>
        <Text maxFontSizeMultiplier={MAX_CAPTION_SCALE} tone="night-muted" variant="caption">
          {breakdown}
        </Text>
      </View>
      <View className="gap-2 px-4 pb-4">
        {dueCount > 0 ? (
          <Button
            icon={Play}
            label="Start session"
            onPress={() => onStart("due")}
            variant="night"
          />
        ) : (
          <>
            <Button
              disabled
              isDimmed={false}
              label="Nothing due — come back tomorrow or study ahead"
              variant="night-quiet"
            />
            <Button
              icon={FastForward}
              label="Study ahead"
              onPress={() => onStart("ahead")}
              variant="night"
            />
          </>
        )}
      </View>
    </View>
  );
}
