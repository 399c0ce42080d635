import { readFileSync } from "node:fs";

/** Returns the `--color-*` variables of global.css for `themeName`, with the shared ones. */
export function readThemeColors(themeName) {
  const css = readFileSync("src/global.css", "utf8");
  const blocks = css.match(new RegExp(`(@theme|@variant ${themeName}) \\{[^}]*`, "g")).join("");
  return Object.fromEntries(
    [...blocks.matchAll(/(--color-[\w-]+): (#\w+);/g)].map(([, name, color]) => [name, color])
  );
}
