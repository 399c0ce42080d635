import { cx } from "class-variance-authority";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Surface({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cx("overflow-hidden rounded-surface border border-border bg-surface", className)}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

/** A surface with a divider between its children. */
export function ListSurface({ children }: { children: ReactNode }): ReactElement {
  return (
    <Surface>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, childIndex) => (
          <Fragment key={child.key}>
            {childIndex > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Surface>
  );
}
