import ts from "typescript";
import { formatLocation, isProjectFile, listNodes } from "./syntax";

/** The Babel plugin makes a worklet of a function that is written inline in a call to these. */
const UI_THREAD_CALLEE_PATTERN =
  /(^|\.)(useAnimated(Style|Props|Reaction)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay)|scheduleOnUI|on(Begin|Start|Update|Change|End|Finalize))$/;
/** These packages export worklets or JSI host functions. */
const UI_THREAD_PACKAGE_PATTERN =
  /node_modules\/(typescript|react-native-reanimated|react-native-worklets|@shopify\/react-native-skia)\//;

type FunctionNode = ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction;

function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isFunctionDeclaration(node) || ts.isFunctionExpression(node) || ts.isArrowFunction(node)
  );
}

function hasWorkletDirective(node: ts.Node | undefined): boolean {
  const statement = node && (ts.isBlock(node) || ts.isSourceFile(node)) && node.statements[0];
  return Boolean(statement && statement.getText() === '"worklet";');
}

function isWorklet(node: ts.Node): node is FunctionNode {
  if (!isFunctionNode(node)) {
    return false;
  }
  const { parent } = node;
  return (
    hasWorkletDirective(node.body) ||
    (ts.isSourceFile(parent) && hasWorkletDirective(parent)) ||
    (ts.isCallExpression(parent) && UI_THREAD_CALLEE_PATTERN.test(parent.expression.getText()))
  );
}

function findDeclaration(checker: ts.TypeChecker, node: ts.Node): ts.Declaration | undefined {
  const symbol = checker.getSymbolAtLocation(node);
  return (
    symbol?.declarations?.some(ts.isImportSpecifier) ? checker.getAliasedSymbol(symbol) : symbol
  )?.valueDeclaration;
}

function findProblem(
  worklet: FunctionNode,
  name: ts.Identifier,
  declaration: ts.Node
): string | null {
  const sourceFile = declaration.getSourceFile();
  const isCalled = ts.isCallExpression(name.parent) && name.parent.expression === name;
  if (!isProjectFile(sourceFile)) {
    const isAllowed = !isCalled || UI_THREAD_PACKAGE_PATTERN.test(sourceFile.fileName);
    return isAllowed ? null : "is a library function that cannot run on the UI thread";
  }
  const isSameFile = sourceFile === worklet.getSourceFile();
  const isLocal = isSameFile && declaration.pos >= worklet.pos && declaration.end <= worklet.end;
  const value = ts.isVariableDeclaration(declaration) ? declaration.initializer : declaration;
  if (isLocal || !value || !(ts.isVariableDeclaration(declaration) || isFunctionNode(value))) {
    return null;
  }
  if (isCalled && isFunctionNode(value) && !isWorklet(value)) {
    return "is not a worklet";
  }
  if (isSameFile && ts.isSourceFile(worklet.parent) && declaration.pos > worklet.pos) {
    return "is captured before its definition";
  }
  const isInParameters = worklet.parameters.some(
    ({ pos, end }) => name.pos >= pos && name.end <= end
  );
  return isInParameters ? "is not yet captured in a default parameter" : null;
}

/** Returns a message for each reference in a worklet that would fail on a phone's UI thread. */
export function findWorkletProblems(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const worklets = program
    .getSourceFiles()
    .filter(isProjectFile)
    .flatMap(listNodes)
    .filter(isWorklet);
  return worklets.flatMap((worklet) =>
    listNodes(worklet)
      .filter(ts.isIdentifier)
      .flatMap((name) => {
        const declaration = findDeclaration(checker, name);
        const problem = declaration && findProblem(worklet, name, declaration);
        return problem ? [`${formatLocation(name)}: ${name.text} ${problem}`] : [];
      })
  );
}
