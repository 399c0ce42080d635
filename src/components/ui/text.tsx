import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const textVariants = cva("", {
  variants: {
    variant: {
      display: "font-inter-bold text-[44px] leading-[48px] tracking-[-1px]",
      title: "font-inter-bold text-[28px] leading-[34px] tracking-[-0.6px]",
      heading: "font-inter-semibold text-[19px] leading-[25px] tracking-[-0.3px]",
      button: "font-inter-semibold text-[16px] leading-[22px]",
      strong: "font-inter-semibold text-[15px] leading-[21px]",
      medium: "font-inter-medium text-[15px] leading-[21px]",
      body: "font-inter text-[15px] leading-[21px]",
      label: "font-inter-semibold text-[13px] leading-[18px]",
      caption: "font-inter text-[13px] leading-[18px]",
    },
    tone: {
      foreground: "text-foreground",
      "muted-foreground": "text-muted-foreground",
      primary: "text-primary",
      "primary-foreground": "text-primary-foreground",
      success: "text-success",
      destructive: "text-destructive",
      warning: "text-warning",
      night: "text-night",
      "night-foreground": "text-night-foreground",
      "night-muted": "text-night-muted",
    },
  },
  defaultVariants: { variant: "body", tone: "foreground" },
});

export type TextTone = NonNullable<VariantProps<typeof textVariants>["tone"]>;
type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

/** `className` is for layout: set the font with `variant` and the color with `tone`. */
export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  const isLargeVariant = variant === "display" || variant === "title";
  return (
    <NativeText
      className={textVariants({ variant, tone, className })}
      maxFontSizeMultiplier={isLargeVariant ? 1.5 : 2}
      {...props}
    />
  );
}
