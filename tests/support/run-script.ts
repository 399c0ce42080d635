import { spawnSync } from "node:child_process";

/** Runs the TypeScript file at `scriptPath` in a new process. Returns its status and output. */
export function runScript(scriptPath, ...commandArguments) {
  return spawnSync(process.execPath, ["--import", "tsx", scriptPath, ...commandArguments], {
    encoding: "utf8",
  });
}
