/** Writes the instructor's review sheet and content.json to the given directory. */
import { mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { CARDS } from "@/content/cards";
import signOffRecord from "@/content/cards/sign-offs.json";
import { getCardThumbnailScene } from "@/lib/cards/scenes";
import { buildContentJson } from "./export-content/content-json";
import { createReviewEntry } from "./export-content/review-entry";
import { renderReviewSheet, type SheetEntry } from "./export-content/review-sheet";
import { parseSignOffs } from "./export-content/sign-offs";
import { renderScenePng } from "./render-scene";

const USAGE = "Usage: npm run export:content -- <output_directory>";
const ARTWORK_SIZE = { width: 358, height: 320 };

async function exportContent(commandArguments: string[]): Promise<void> {
  const [directoryArgument] = commandArguments;
  if (commandArguments.length !== 1 || !directoryArgument || directoryArgument.startsWith("-")) {
    throw new Error(`Expected one argument, output_directory.\n${USAGE}`);
  }
  const signOffs = parseSignOffs(signOffRecord);
  // npm runs a script from the project root and gives the caller's directory in INIT_CWD.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? "", directoryArgument);
  if (statSync(outputDirectory, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`output_directory "${outputDirectory}" is a file.\n${USAGE}`);
  }
  mkdirSync(outputDirectory, { recursive: true });

  const entries: SheetEntry[] = [];
  for (const card of CARDS) {
    const png = await renderScenePng(getCardThumbnailScene(card), {
      ...ARTWORK_SIZE,
      isRevealed: false,
    });
    entries.push({ ...createReviewEntry(card, signOffs), png });
  }
  writeFileSync(path.join(outputDirectory, "index.html"), renderReviewSheet(entries));
  writeFileSync(
    path.join(outputDirectory, "content.json"),
    `${JSON.stringify(buildContentJson(), null, 2)}\n`
  );

  const reviewedCount = entries.filter(({ review }) => review.status === "reviewed").length;
  console.log(`Wrote index.html and content.json to ${outputDirectory}`);
  console.log(`${reviewedCount} of ${entries.length} cards have an instructor's sign-off.`);
}

exportContent(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
