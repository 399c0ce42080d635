import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { ASSOCIATIONS } from "@/content/terms/associations";
import { useSettings } from "@/lib/store/settings";

interface LevelRowProps {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

function LevelRow({ name, isSelected, onPress }: LevelRowProps): ReactElement {
  return (
    <Pressable
      aria-selected={isSelected}
      className="pr-4 pl-17 active:bg-muted"
      onPress={onPress}
      role="button"
    >
      <View className="min-h-13 flex-row items-center gap-3 border-border border-t py-2">
        <Text
          className="flex-1"
          tone={isSelected ? "primary" : "foreground"}
          variant={isSelected ? "strong" : "body"}
        >
          {name}
        </Text>
        <Icon
          icon={isSelected ? Check : ChevronRight}
          size={18}
          tone={isSelected ? "primary" : "muted-foreground"}
        />
      </View>
    </Pressable>
  );
}

interface CertificationPickerProps {
  onSelect: (associationId: string, levelId: string) => void;
}

/** Lists the associations, each expanding to its levels. The stored one starts expanded. */
export function CertificationPicker({ onSelect }: CertificationPickerProps): ReactElement {
  const settings = useSettings();
  const [expandedId, setExpandedId] = useState(settings.association);
  return (
    <ListSurface>
      {ASSOCIATIONS.map(({ id, name, initials, levels }) => {
        const isExpanded = id === expandedId;
        return (
          <View key={id}>
            <ListRow
              aria-expanded={isExpanded}
              hasChevron={false}
              leading={<IconTile content={initials} />}
              onPress={() => setExpandedId(isExpanded ? null : id)}
              title={name}
              trailing={
                <Icon
                  icon={isExpanded ? ChevronUp : ChevronDown}
                  size={18}
                  tone="muted-foreground"
                />
              }
            />
            {isExpanded &&
              levels.map((level) => (
                <LevelRow
                  isSelected={id === settings.association && level.id === settings.level}
                  key={level.id}
                  name={level.name}
                  onPress={() => onSelect(id, level.id)}
                />
              ))}
          </View>
        );
      })}
    </ListSurface>
  );
}
