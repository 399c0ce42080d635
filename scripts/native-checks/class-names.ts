import ts from "typescript";
import { formatLocation, isProjectFile, listNodes } from "./syntax";

const CLASS_HOLDER_PATTERN = /class_?names?$/i;
const CLASS_FUNCTION_NAMES = ["cva", "cx"];
/** Uniwind merges these entries into `transform` and `boxShadow` at run time. */
const MERGED_PROPERTY_PATTERN = /^(--|rotate|scale|translate)/;
/** A one-sided border class also sets this, which React Native ignores: its default is solid. */
const BORDER_STYLE_PATTERN = /^border(Top|Right|Bottom|Left)Style$/;

/** Returns the expressions whose strings can end up in the value of `node`. */
function getOperands(node: ts.Node): readonly ts.Node[] {
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse];
  }
  if (ts.isBinaryExpression(node)) {
    return [node.right];
  }
  if (ts.isTemplateExpression(node)) {
    return [
      node.head,
      ...node.templateSpans.flatMap(({ expression, literal }) => [expression, literal]),
    ];
  }
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties
      .filter(ts.isPropertyAssignment)
      .filter(({ name }) => name.getText() !== "defaultVariants")
      .map(({ initializer }) => initializer);
  }
  const isWrapper = ts.isJsxExpression(node) || ts.isAsExpression(node);
  return isWrapper && node.expression ? [node.expression] : [];
}

function listClassNames(node: ts.Node): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return node.text.split(" ").filter(Boolean);
  }
  return getOperands(node).flatMap(listClassNames);
}

/** Returns the expressions that `node` declares to be class names. */
function getClassExpressions(node: ts.Node): readonly ts.Node[] {
  if (ts.isCallExpression(node) && CLASS_FUNCTION_NAMES.includes(node.expression.getText())) {
    return node.arguments;
  }
  const isNamedValue = ts.isJsxAttribute(node) || ts.isVariableDeclaration(node);
  return isNamedValue && node.initializer && CLASS_HOLDER_PATTERN.test(node.name.getText())
    ? [node.initializer]
    : [];
}

/** Returns the style properties of each class in the stylesheet that Uniwind put in `bundleCode`. */
function readCompiledClasses(bundleCode: string): Map<string, string[]> {
  const classPattern = /[{,]"?([^"{},:][^"{},]*?)"?:\[\{entries:\[(.*?)\],matches:/g;
  const stylesheet = bundleCode.slice(bundleCode.lastIndexOf("stylesheet:{"));
  return new Map(
    [...stylesheet.matchAll(classPattern)].map(([, className = "", entries = ""]) => [
      className,
      [...entries.matchAll(/\["([\w-]+)",function/g)].map(([, property = ""]) => property),
    ])
  );
}

/** Returns the property names of React Native's TextStyle, which extends ViewStyle. */
function listNativeStyleProperties(program: ts.Program): string[] {
  const declaration = program
    .getSourceFiles()
    .find(({ fileName }) =>
      fileName.endsWith("react-native/Libraries/StyleSheet/StyleSheetTypes.d.ts")
    )
    ?.statements.filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === "TextStyle");
  if (!declaration) {
    throw new Error("React Native's type declarations have no TextStyle interface.");
  }
  return program
    .getTypeChecker()
    .getTypeAtLocation(declaration)
    .getProperties()
    .map(({ name }) => name);
}

/** Returns a message for each class in `program` that gives no native style in `bundleCode`. */
export function findClassNameProblems(program: ts.Program, bundleCode: string): string[] {
  const propertiesByClassName = readCompiledClasses(bundleCode);
  const nativeProperties = listNativeStyleProperties(program);
  const isNativeProperty = (property: string): boolean =>
    nativeProperties.includes(property) ||
    MERGED_PROPERTY_PATTERN.test(property) ||
    BORDER_STYLE_PATTERN.test(property);
  const hasNativeStyle = (className: string): boolean => {
    const properties = propertiesByClassName.get(className) ?? [];
    return properties.length > 0 && properties.every(isNativeProperty);
  };
  return program
    .getSourceFiles()
    .filter(isProjectFile)
    .flatMap(listNodes)
    .flatMap(getClassExpressions)
    .flatMap((expression) =>
      listClassNames(expression)
        .filter((className) => !hasNativeStyle(className))
        .map((className) => `${formatLocation(expression)}: "${className}" has no native style`)
    );
}
