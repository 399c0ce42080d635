import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconTile, type TileTone } from "./icon-tile";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: TileTone;
  /** The actions, shown at full width under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <IconTile content={icon} size="large" tone={tone} />
      <Text className="pt-2 text-center" role="heading" variant="heading">
        {title}
      </Text>
      <Text className="text-center" tone="muted-foreground">
        {message}
      </Text>
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  );
}
