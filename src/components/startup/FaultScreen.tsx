import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

interface FaultScreenProps extends Omit<ComponentProps<typeof EmptyState>, "children"> {
  action?: ReactNode;
}

/** Replaces the navigator when the app cannot continue. */
export function FaultScreen({ action, ...message }: FaultScreenProps): ReactElement {
  return (
    <Screen footer={action}>
      <StatusBar style="auto" />
      <View className="grow justify-center">
        <EmptyState {...message} />
      </View>
    </Screen>
  );
}
