/** Checks the phone bundles that `npm run export:bundles` wrote to dist/, or to the given directory. */
import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 5;
/** Source map paths start at the project root, with or without a leading slash. */
const DEV_SOURCE_PATTERN = /^\/?(dev|tests)\//;
const APP_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string } | undefined>;
}

function readJson<Value>(filePath: string): Value {
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} does not exist. Run "npm run export:bundles" first.`);
  }
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Prints the bundle's size and returns its problems. */
function checkBundle(exportDirectory: string, platform: string): string[] {
  const metadata = readJson<ExportMetadata>(path.join(exportDirectory, "metadata.json"));
  const bundle = metadata.fileMetadata[platform]?.bundle;
  if (!bundle?.endsWith(".hbc")) {
    return ["the export has no Hermes bytecode bundle"];
  }
  const bundlePath = path.join(exportDirectory, bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    problems.push("the source map does not list src/App.tsx, so its paths cannot be checked");
  }
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    problems.push(`the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
  return problems;
}

for (const platform of PLATFORMS) {
  for (const problem of checkBundle(process.argv[2] ?? "dist", platform)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
