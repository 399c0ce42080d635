import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runScript } from "../tests/support/run-script";

/** Runs the script on an export in which both platforms share one bundle. */
function checkExport({ sources = ["/src/App.tsx"], byteCount = 1000 }) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), "masthead-export-"));
  const writeFile = (name, content) => writeFileSync(path.join(exportDirectory, name), content);
  const metadata = { bundle: "index.hbc" };
  writeFile(
    "metadata.json",
    JSON.stringify({ fileMetadata: { ios: metadata, android: metadata } })
  );
  writeFile("index.hbc", Buffer.alloc(byteCount));
  writeFile("index.hbc.map", JSON.stringify({ sources }));
  const result = runScript("scripts/check-bundles.ts", exportDirectory);
  rmSync(exportDirectory, { recursive: true });
  return result;
}

it("passes a bundle of exactly 5 MB that has a dependency's dev directory", () => {
  const sources = ["/src/App.tsx", "/node_modules/library/dev/index.js"];

  expect(checkExport({ sources, byteCount: 5_000_000 }).status).toBe(0);
});

it.each([
  [
    "a module from dev/",
    { sources: ["/src/App.tsx", "/dev/fakeBilling.ts"] },
    "/dev/fakeBilling.ts",
  ],
  ["more than 5 MB", { byteCount: 5_000_001 }, "exceeds 5 MB"],
  ["unrecognized source paths", { sources: ["/project/src/App.tsx"] }, "cannot be checked"],
])("fails a bundle with %s", (_description, bundle, expectedMessage) => {
  expect(checkExport(bundle)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
