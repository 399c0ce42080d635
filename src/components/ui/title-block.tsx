import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

/** A title (`children`) over an optional caption. It takes the free width of its row. */
export function TitleBlock({
  subtitle,
  children,
}: {
  subtitle?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1">
      {children}
      {subtitle ? (
        <Text tone="muted-foreground" variant="caption">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
