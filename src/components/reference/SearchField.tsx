import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useColorToken } from "@/hooks/useColorToken";

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-control border border-border bg-surface">
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 rounded-control px-11 font-inter text-[16px] text-foreground"
        maxFontSizeMultiplier={2}
        placeholderTextColor={useColorToken("muted-foreground")}
        returnKeyType="search"
        role="searchbox"
        {...props}
      />
      <View className="absolute left-3.5" style={{ pointerEvents: "none" }}>
        <Icon icon={Search} size={18} tone="muted-foreground" />
      </View>
      {props.value !== "" && (
        <IconButton
          className="absolute right-0.5"
          icon={X}
          iconSize={18}
          label="Clear search"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
