import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const buttonVariants = cva("flex-row items-center justify-center gap-2 rounded-control", {
  variants: {
    variant: {
      primary: "min-h-13 bg-primary px-4 py-2",
      secondary: "min-h-13 bg-muted px-4 py-2",
      destructive: "min-h-13 bg-destructive px-4 py-2",
      night: "min-h-13 bg-white px-4 py-2",
      "night-quiet": "min-h-13 border border-night-border bg-night/80 px-4 py-2",
      link: "min-h-11 min-w-11",
    },
    isDimmed: { true: "opacity-50" },
  },
});

const CONTENT_TONES = {
  primary: "primary-foreground",
  secondary: "foreground",
  destructive: "primary-foreground",
  night: "night",
  "night-quiet": "night-muted",
  link: "primary",
} as const;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_TONES;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isDimmed,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = CONTENT_TONES[variant];
  return (
    <Touchable
      className={buttonVariants({ variant, isDimmed: isDimmed ?? props.disabled, className })}
      {...props}
    >
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text
        className="shrink text-center"
        tone={tone}
        variant={variant === "link" ? "strong" : "button"}
      >
        {label}
      </Text>
    </Touchable>
  );
}
