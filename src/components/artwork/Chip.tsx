import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** Larger text would cover the lights. A screen reader has the same text from the picture. */
export const CHIP_FONT_SCALE_LIMIT = 1.25;

interface ChipProps {
  icon: LucideIcon;
  text: string;
  children?: ReactNode;
}

/** A label over the artwork. */
export function Chip({ icon, text, children }: ChipProps): ReactElement {
  return (
    <View className="min-h-7 flex-row items-center rounded-full border border-night-border bg-night/80 pr-2.5 pl-2">
      <Icon icon={icon} size={14} tone="night-foreground" />
      <Text
        className="ml-1.5"
        maxFontSizeMultiplier={CHIP_FONT_SCALE_LIMIT}
        numberOfLines={1}
        tone="night-foreground"
        variant="label"
      >
        {text}
      </Text>
      {children}
    </View>
  );
}
