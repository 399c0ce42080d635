import type { ReactElement } from "react";
import { Button, type ButtonProps } from "@/components/ui/button";
import { useTapGuard } from "@/hooks/useTapGuard";

/** A button that appears under the user's finger, and so ignores the second tap of a double tap. */
export function GuardedButton(props: ButtonProps): ReactElement {
  return <Button disabled={useTapGuard()} isDimmed={false} {...props} />;
}
