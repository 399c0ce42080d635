import { useCSSVariable } from "uniwind";

/** A `--color-*` variable of global.css. */
export type ColorToken =
  | "background"
  | "surface"
  | "raised"
  | "foreground"
  | "muted"
  | "muted-foreground"
  | "border"
  | "primary"
  | "primary-foreground"
  | "success"
  | "destructive"
  | "warning"
  | "night"
  | "night-foreground"
  | "night-muted";

/** Returns the active theme's value of `token`, for a prop that takes no class name. */
export function useColorToken(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
