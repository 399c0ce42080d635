import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster } from "sonner-native";
import { Icon } from "@/components/ui/icon";
import { useColorToken } from "@/hooks/useColorToken";

const DURATION_MS = 5000;

const ICONS = {
  success: <Icon icon={CircleCheck} tone="success" />,
  info: <Icon icon={Info} tone="primary" />,
  error: <Icon icon={CircleAlert} tone="destructive" />,
};

/** Raises toasts above a sheet on iOS. The default overlay would confine VoiceOver to the toast. */
function ToastOverlay({ children }: { children: ReactNode }): ReactNode {
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );
}

export function ThemedToaster(): ReactElement {
  const backgroundColor = useColorToken("raised");
  const borderColor = useColorToken("border");
  const color = useColorToken("foreground");
  return (
    <Toaster
      duration={DURATION_MS}
      icons={ICONS}
      maxFontSizeMultiplier={2}
      ToasterOverlayWrapper={ToastOverlay}
      toastOptions={{
        style: { backgroundColor, borderColor, borderWidth: 1, borderRadius: 14 },
        toastContentStyle: { gap: 12 },
        // Android ignores a bundled family when the style also sets a heavier fontWeight.
        titleStyle: { color, fontFamily: "Inter_600SemiBold", fontSize: 15, fontWeight: "normal" },
        descriptionStyle: { color, fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
      }}
    />
  );
}
