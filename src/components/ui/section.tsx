import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text className="px-1" role="heading" tone="muted-foreground" variant="label">
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
