import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { Toaster } from "sonner-native";
import { Icon } from "@/components/ui/icon";
import { useColorToken } from "@/hooks/useColorToken";

const DURATION_MS = 5000;

const ICONS = {
  success: <Icon icon={CircleCheck} tone="success" />,
  info: <Icon icon={Info} tone="primary" />,
  error: <Icon icon={CircleAlert} tone="destructive" />,
};

export function ThemedToaster(): ReactElement {
  const backgroundColor = useColorToken("raised");
  const borderColor = useColorToken("border");
  const color = useColorToken("foreground");
  return (
    <Toaster
      duration={DURATION_MS}
      icons={ICONS}
      maxFontSizeMultiplier={2}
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
