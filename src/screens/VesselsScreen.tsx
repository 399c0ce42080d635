import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { SearchField } from "@/components/reference/SearchField";
import { VesselList } from "@/components/reference/VesselList";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { searchVessels } from "@/lib/reference/search";
import { getCategorySections } from "@/lib/reference/vessel-sections";
import { formatCount } from "@/lib/terms/format-count";

export function VesselsScreen(): ReactElement {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const vessels = useMemo(() => searchVessels(deferredQuery), [deferredQuery]);
  const sections = useMemo(() => getCategorySections(vessels), [vessels]);
  const vesselCount = (
    <Text aria-live="polite" maxFontSizeMultiplier={1.4} tone="muted-foreground" variant="caption">
      {formatCount(vessels.length, "vessel")}
    </Text>
  );
  return (
    <Screen header={<BackHeader title="Vessels" trailing={vesselCount} />} isScrollable={false}>
      <View className="px-4 pb-1">
        <SearchField
          label="Search vessels"
          onChangeText={setQuery}
          placeholder="Trawler, tug, NUC…"
          value={query}
        />
      </View>
      <VesselList
        emptyState={
          <EmptyState
            icon={SearchX}
            message="Try a kind of vessel, such as trawler or tug, or what she is doing, such as at anchor."
            title="No vessel found"
            tone="muted-foreground"
          >
            <Button label="Show all vessels" onPress={() => setQuery("")} variant="secondary" />
          </EmptyState>
        }
        sections={sections}
      />
    </Screen>
  );
}
