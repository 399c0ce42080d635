import "./global.css";
import { Provider as StoreProvider } from "jotai";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/startup/ErrorBoundary";
import { StartupGate } from "@/components/startup/StartupGate";
import { ThemedToaster } from "@/components/startup/ThemedToaster";
import { createAppStore } from "@/lib/store/services";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/types";

/** `services` is read once, at mount. */
export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <StartupGate>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </StartupGate>
          <ThemedToaster />
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
