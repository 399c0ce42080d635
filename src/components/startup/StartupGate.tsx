import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { loadRecordsAtom, loadStatusAtom } from "@/lib/store/records";
import { LoadFailure } from "./LoadFailure";
import { StoreEffects } from "./StoreEffects";

/** The keys are the family names that global.css uses. */
const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored data load, then renders `children`. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const loadStatus = useAtomValue(loadStatusAtom);
  const loadRecords = useSetAtom(loadRecordsAtom);
  // After a font error the app opens in the system font.
  const isLoading = loadStatus === "loading" || !(hasFonts || fontError);

  useEffect(() => {
    loadRecords();
  }, [loadRecords]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (loadStatus !== "ready") {
    return <LoadFailure reason={loadStatus} />;
  }
  return (
    <>
      <StoreEffects />
      {children}
    </>
  );
}
