import { cx } from "class-variance-authority";
import { memo, type ReactElement, useEffect, useRef } from "react";
import { SectionList, View } from "react-native";
import { SceneThumbnail } from "@/components/artwork/SceneThumbnail";
import { ListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section";
import { Divider } from "@/components/ui/surface";
import { getVessel } from "@/content/vessels";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useOpenVessel } from "@/hooks/useOpenVessel";
import { useTerms } from "@/hooks/useTerms";
import type { VesselListItem, VesselListSection } from "@/lib/reference/vessel-sections";

const THUMBNAIL_SIZE = 64;
/** Below this window width, divided by the font scale, the name takes the chevron's space. */
const CHEVRON_MIN_WIDTH = 350;

interface VesselRowProps extends VesselListItem {
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own slice of the section's surface, so that the list can be virtualized. */
const VesselRow = memo(({ scene, subtitle, isFirst, isLast }: VesselRowProps): ReactElement => {
  const { formatText } = useTerms();
  const openVessel = useOpenVessel();
  const isCompact = useIsCompact(CHEVRON_MIN_WIDTH);
  return (
    <View
      className={cx(
        "overflow-hidden border-border border-x bg-surface",
        isFirst && "rounded-t-surface border-t",
        isLast && "rounded-b-surface border-b"
      )}
    >
      {!isFirst && <Divider />}
      <ListRow
        hasChevron={!isCompact}
        leading={
          <SceneThumbnail height={THUMBNAIL_SIZE} isRevealed scene={scene} width={THUMBNAIL_SIZE} />
        }
        onPress={() => openVessel(scene)}
        subtitle={subtitle}
        testID="vessel-row"
        title={formatText(getVessel(scene.configurationId).name)}
      />
    </View>
  );
});

interface VesselListProps {
  sections: readonly VesselListSection[];
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list of vessels in titled sections; each row opens the viewer. */
export function VesselList({ sections, header, emptyState }: VesselListProps): ReactElement {
  const { formatText } = useTerms();
  const listRef = useRef<SectionList<VesselListItem, VesselListSection>>(null);
  const hasHeader = header !== undefined;
  // New results start at the top, unless a header there is in use. A remount would lose the
  // keyboard inset on iOS.
  useEffect(() => {
    if (sections.length > 0 && !hasHeader) {
      listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
    }
  }, [sections, hasHeader]);
  return (
    <SectionList
      automaticallyAdjustKeyboardInsets
      contentContainerClassName="px-4 pb-4"
      initialNumToRender={10}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ scene }) => scene.configurationId}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      maxToRenderPerBatch={4}
      ref={listRef}
      renderItem={({ item, index, section }) => (
        <VesselRow {...item} isFirst={index === 0} isLast={index === section.data.length - 1} />
      )}
      renderSectionHeader={({ section }) => (
        <View className="pt-4 pb-2">
          <SectionTitle title={formatText(section.title)} />
        </View>
      )}
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={5}
    />
  );
}
