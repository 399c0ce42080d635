import { useEffect, useState } from "react";

/** Android's double-tap timeout. */
export const TAP_GUARD_MS = 300;

/**
 * Returns true for TAP_GUARD_MS after mount. A control that has just appeared is disabled for
 * that time, so that the second tap of a double tap cannot press it.
 */
export function useTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
