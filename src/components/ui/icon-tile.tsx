import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

const tileVariants = cva("items-center justify-center rounded-tile", {
  variants: {
    tone: {
      primary: "bg-primary-soft",
      "muted-foreground": "bg-muted",
      success: "bg-success-soft",
      destructive: "bg-destructive-soft",
      warning: "bg-warning-soft",
    },
    size: { regular: "size-10", large: "size-14" },
  },
});

export type TileTone = "primary" | "muted-foreground" | "success" | "destructive" | "warning";

interface IconTileProps {
  /** An icon, or up to three characters. */
  content: LucideIcon | string;
  tone?: TileTone;
  size?: "regular" | "large";
}

/** Decorative: the text beside it carries the meaning. */
export function IconTile({
  content,
  tone = "primary",
  size = "regular",
}: IconTileProps): ReactElement {
  const isLarge = size === "large";
  return (
    <View aria-hidden className={tileVariants({ tone, size })}>
      {typeof content === "string" ? (
        <Text allowFontScaling={false} tone={tone} variant={isLarge ? "heading" : "label"}>
          {content}
        </Text>
      ) : (
        <Icon icon={content} size={isLarge ? 26 : 20} tone={tone} />
      )}
    </View>
  );
}
