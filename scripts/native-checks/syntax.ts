import path from "node:path";
import ts from "typescript";

/** Returns `node` and all of its descendants. */
export function listNodes(node: ts.Node): ts.Node[] {
  const nodes = [node];
  for (const parent of nodes) {
    parent.forEachChild((child) => {
      nodes.push(child);
    });
  }
  return nodes;
}

export function formatLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(".", sourceFile.fileName)}:${line + 1}`;
}

export function isProjectFile({ fileName }: ts.SourceFile): boolean {
  return !fileName.includes("node_modules");
}

/** Returns the program of `entryPath` and everything it imports, with the options of tsconfig.json. */
export function createProgram(entryPath: string): ts.Program {
  const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  return ts.createProgram([entryPath], options);
}
