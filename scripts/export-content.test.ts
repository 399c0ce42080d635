import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { CARDS } from "@/content/cards";
import { runScript } from "../tests/support/run-script";

function runExport(...commandArguments) {
  return runScript("scripts/export-content.ts", ...commandArguments);
}

it.each([
  [[]],
  [["--help"]],
  [["first", "second"]],
])("fails with the usage for the arguments %j", (commandArguments) => {
  expect(runExport(...commandArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Usage: npm run export:content -- <output_directory>"),
  });
});

it("fails with a clear message when the output directory is a file", () => {
  expect(runExport(path.resolve("package.json"))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("is a file"),
  });
});

describe("with a new output directory", () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "masthead-export-"));
  const outputDirectory = path.join(temporaryDirectory, "review sheet");
  const readOutput = (fileName) => readFileSync(path.join(outputDirectory, fileName), "utf8");
  const readContent = () => JSON.parse(readOutput("content.json"));

  beforeAll(() => {
    runExport(outputDirectory);
  });
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  it("writes a PNG for every card into index.html", () => {
    expect(readOutput("index.html").match(/data:image\/png;base64,iVBORw0KGgo/g)).toHaveLength(
      CARDS.length
    );
  });

  it("writes every card to content.json", () => {
    expect(readContent().cards).toEqual(CARDS);
  });

  it("writes the documented fields of a configuration", () => {
    const position = { x: expect.any(Number), y: expect.any(Number), z: expect.any(Number) };
    expect(readContent().configurations).toContainEqual({
      id: "anchored-under-50m",
      lights: [{ color: "white", arc: "all-round", isFlashing: false, ...position }],
      shapes: [{ kind: "ball", ...position }],
    });
  });

  it("writes the configurations of which each option is true", () => {
    expect(readContent().configurationIdsByTermKey["option.aground"]).toEqual([
      "aground-under-50m",
      "aground-50m-or-more",
    ]);
  });
});
