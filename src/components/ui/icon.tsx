import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type ColorToken, useColorToken } from "@/hooks/useColorToken";

interface IconProps {
  icon: LucideIcon;
  tone?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, tone = "foreground", size = 20 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={useColorToken(tone)} size={size} />;
}
