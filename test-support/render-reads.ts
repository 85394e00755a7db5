import { relative } from "node:path";
import ts from "typescript";

/** Where what changes outside React is declared: services, guns, catalogues and clocks. */
const LIVE_FLOORS = /^(composition|domain|core|infrastructure)\//;
const HOOK = /^use(?!Memo)([A-Z]|$)/;
const HANDLER = /^on[A-Z]/;
const CLOCKS = /^(Date\.now|new Date|performance\.now|Math\.random)\(\)$/;
/** These give a handle to watch, which is the same or as good whenever it is asked for. */
const HANDLES = /(^|\.)(fleet\.gun|batches\.of|statesOf|logOf)$/;
/** Their lookups are as fresh as they are themselves. */
const SNAPSHOTS = ["KnownJobs"];

const nameOf = (node) => (ts.isPropertyAccessExpression(node) ? node.name : node).text ?? "";

const isOnLiveFloor = (node) => LIVE_FLOORS.test(relative(".", node.getSourceFile().fileName));

/** Through `memo(…)`, if it is wrapped. */
const declarationOf = ({ parent }) =>
  [parent, ts.isCallExpression(parent) ? parent.parent : parent].find(ts.isVariableDeclaration);

/** The components and hooks of a file. */
export function drawersIn(node) {
  const { name } = ts.isArrowFunction(node) ? (declarationOf(node) ?? node) : node;
  if (ts.isFunctionLike(node) && node.body && /^(use)?[A-Z][a-z]/.test(name?.text ?? "")) {
    return [{ name: name.text, node }];
  }
  return node.getChildren().flatMap(drawersIn);
}

/** The calls that a component or hook makes while it draws, and whose answer can change unseen. */
export function liveReadsIn(drawer, checker) {
  const isSignal = (type) => ["watch", "runOverdue"].some((name) => type.getProperty(name));
  function isLive(argument) {
    const type = checker.getTypeAtLocation(argument).getNonNullableType();
    const members = (type.getNumberIndexType() ?? type).getProperties();
    const holdsSignal = members.some((member) => isSignal(checker.getTypeOfSymbol(member)));
    const hasMethod = members.some(({ flags }) => flags & ts.SymbolFlags.Method);
    return isSignal(type) || (holdsSignal && hasMethod);
  }

  function reads(call) {
    const callee = call.expression;
    if (CLOCKS.test(call.getText())) return true;
    const signature = checker.getResolvedSignature(call);
    const declared = signature?.declaration;
    if (!declared || declared.getSourceFile().isDeclarationFile) return false;
    const answer = checker.typeToString(signature.getReturnType());
    if (/^(void|Promise<)/.test(answer) || HANDLES.test(callee.getText())) return false;
    if (!ts.isMethodSignature(declared) || !isOnLiveFloor(declared)) {
      return call.arguments?.some(isLive);
    }
    const owner = callee.expression && checker.getTypeAtLocation(callee.expression);
    return !SNAPSHOTS.includes(owner?.aliasSymbol?.name);
  }

  function isAction(argument) {
    const [wanted] = checker.getContextualType(argument)?.getCallSignatures() ?? [];
    return wanted?.getReturnType().flags === ts.TypeFlags.Void;
  }

  const found = [];
  const entered = new Set();
  /** Follows a function that is written here, or is named here and written in the same file. */
  function enter(node) {
    const named = ts.isIdentifier(node) && checker.getSymbolAtLocation(node)?.valueDeclaration;
    const written = named ? (named.initializer ?? named) : node;
    if (!ts.isFunctionLike(written) || !written.body || entered.has(written)) return;
    entered.add(written);
    if (written.getSourceFile() === drawer.getSourceFile()) visit(written.body);
  }

  function visit(node) {
    if (ts.isFunctionLike(node)) return;
    if (ts.isJsxExpression(node) && node.expression && !HANDLER.test(node.parent.name?.text)) {
      enter(node.expression);
    }
    const name = ts.isCallOrNewExpression(node) && nameOf(node.expression);
    if (name !== false && !HOOK.test(name) && !HANDLER.test(name)) {
      if (reads(node)) found.push(node.getText());
      else if (!HANDLES.test(name)) {
        enter(node.expression);
        node.arguments?.filter((one) => name === "forEach" || !isAction(one)).forEach(enter);
      }
    }
    ts.forEachChild(node, visit);
  }

  enter(drawer);
  return found;
}
