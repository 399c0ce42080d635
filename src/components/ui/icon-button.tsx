import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Icon } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  iconSize = 24,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={cx(
        "size-11 items-center justify-center rounded-full",
        props.disabled && "opacity-40",
        className
      )}
      {...props}
    >
      <Icon icon={icon} size={iconSize} />
    </Touchable>
  );
}
