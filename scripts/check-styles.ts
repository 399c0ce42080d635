/** Checks that every class in the app compiles to a React Native style. The browser accepts more. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { findClassNameProblems } from "./native-checks/class-names";
import { createProgram } from "./native-checks/syntax";

const OUTPUT_DIRECTORY = "dist/styles";

execFileSync("npx", [
  "expo",
  "export",
  "--platform",
  "ios",
  "--no-bytecode",
  "--output-dir",
  OUTPUT_DIRECTORY,
]);
const metadata: { fileMetadata: { ios: { bundle: string } } } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8")
);
const bundleCode = readFileSync(
  path.join(OUTPUT_DIRECTORY, metadata.fileMetadata.ios.bundle),
  "utf8"
);
const problems = findClassNameProblems(createProgram("index.ts"), bundleCode);

console.log(problems.join("\n") || "Every class has a native style.");
process.exitCode = problems.length > 0 ? 1 : 0;
