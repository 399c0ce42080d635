import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import ts from "typescript";
import { createProgram } from "./syntax";
import { findWorkletProblems } from "./worklets";

function checkSource(source) {
  const directory = mkdtempSync(path.join(tmpdir(), "worklets-"));
  const filePath = path.join(directory, "source.ts");
  writeFileSync(filePath, source);
  const problems = findWorkletProblems(ts.createProgram([filePath], { noLib: true, types: [] }));
  rmSync(directory, { recursive: true });
  return problems;
}

it("every function that the app runs on the UI thread is a worklet", () => {
  expect(findWorkletProblems(createProgram("index.ts"))).toEqual([]);
});

it.each([
  ["is not a worklet", "function getSize() {} useDerivedValue(() => getSize());"],
  [
    "is captured before its definition",
    'function getSize() { "worklet"; return SIZE; } const SIZE = 1;',
  ],
  [
    "is not yet captured in a default parameter",
    'const SIZE = 1; function getSize(size = SIZE) { "worklet"; }',
  ],
])("reports a reference that %s", (expectedProblem, source) => {
  expect(checkSource(source)).toEqual([expect.stringContaining(expectedProblem)]);
});
