import { readFileSync } from "node:fs";
import ts from "typescript";
import { expect, it } from "vitest";
import appConfig from "@/app.config";
import { APP_SOURCES } from "@/test-support/app-sources";
import { compile, MAY_DRAW } from "@/test-support/react-compiler.mts";
import { drawersIn, liveReadsIn } from "@/test-support/render-reads";

const FAULTY = "test-support/app/stale-samples.tsx";
const OPTS_OUT = /^{\s*"use no memo"/;

const { options } = ts.getParsedCommandLineOfConfigFile("tsconfig.json", { types: [] }, ts.sys);
const candidates = APP_SOURCES.filter((path) => MAY_DRAW.test(readFileSync(path)));
const program = ts.createProgram([...candidates, FAULTY], options);
const checker = program.getTypeChecker();
const drawersOf = (path) => drawersIn(program.getSourceFile(path));
const drawing = candidates.filter((path) => drawersOf(path).length > 0);

function refusalsIn(path) {
  const refusals = [];
  function logEvent(_, { kind, detail, fnLoc }) {
    if (kind.endsWith("Error")) refusals.push(`${path}:${fnLoc?.start.line} ${detail?.reason}`);
  }
  compile(readFileSync(path, "utf8"), path, { logger: { logEvent }, noEmit: true });
  return refusals;
}

const optsOut = ({ node }) => OPTS_OUT.test(node.body.getText());

const staleReadsIn = (path) =>
  drawersOf(path)
    .filter((drawer) => !optsOut(drawer))
    .flatMap(({ name, node }) => liveReadsIn(node, checker).map((read) => `${name}: ${read}`));

it("compiles every component and hook but two", () => {
  expect(appConfig.experiments.reactCompiler).toBe(true);
  expect(drawing).toContain("screens/board/board.tsx");
  expect(drawing.flatMap(refusalsIn)).toEqual([]);
  // These must read afresh whenever their caller draws.
  const optedOut = drawing
    .flatMap(drawersOf)
    .filter(optsOut)
    .map(({ name }) => name);
  expect(optedOut.sort()).toEqual(["useNow", "useRecentReadings"]);
});

it("finds none that draws from what can change without a redraw", () => {
  const reads = drawing.flatMap((path) => staleReadsIn(path).map((read) => `${path} ${read}`));
  expect(reads).toEqual([]);
});

it("would catch each kind of fault, and lets handlers and hooks read", () => {
  expect(refusalsIn(FAULTY)).toEqual([expect.stringContaining("Cannot access refs")]);
  expect(staleReadsIn(FAULTY)).toEqual([
    "Stale: clock.now()",
    "Stale: prices.get()",
    'Stale: find("a")',
    "Stale: planAfter(null, jobs)",
    "Stale: gun.state.get()",
    "Stale: new Date()",
  ]);
});
