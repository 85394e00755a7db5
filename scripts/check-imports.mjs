import path from "node:path";
import { cruise } from "dependency-cruiser";
import extractOptions from "dependency-cruiser/config-utl/extract-depcruise-options";
import extractTsConfig from "dependency-cruiser/config-utl/extract-ts-config";
import { ROOT } from "./tools.mjs";

/** The two sibling folders that an import crosses between, if it does. */
function siblingsCrossed(from, to) {
  const [source, target] = [from, to].map((file) => file.split("/").slice(0, -1));
  const parting = source.findIndex((folder, depth) => folder !== target[depth]);
  if (parting < 0 || parting >= target.length) return null;
  // A port names the domain's types, and the domain calls its ports.
  if ([source[parting], target[parting]].includes("ports")) return null;
  return [source, target].map((folders) => folders.slice(0, parting + 1).join("/"));
}

/** dependency-cruiser has no rule for this: its folder cycles take in longer rings too. */
function mutualImports(modules) {
  const crossings = modules.flatMap(({ source, dependencies }) =>
    dependencies.map(({ resolved }) => ({
      source,
      resolved,
      pair: siblingsCrossed(source, resolved),
    })),
  );
  const crossed = new Set(crossings.map(({ pair }) => pair?.join()));
  return crossings
    .filter(({ pair }) => pair && crossed.has(pair.toReversed().join()))
    .map(({ source, resolved }) => `siblings-import-one-way: ${source} → ${resolved}`);
}

const { output } = await cruise(
  process.argv.slice(2),
  await extractOptions(path.join(ROOT, ".dependency-cruiser.cjs")),
  {},
  { tsConfig: extractTsConfig("tsconfig.json") },
);
const faults = [
  ...output.summary.violations.map(({ rule, from, to }) => `${rule.name}: ${from} → ${to}`),
  ...mutualImports(output.modules),
];
console.log(faults.join("\n") || `${output.modules.length} modules keep the import rules.`);
process.exitCode = faults.length > 0 ? 1 : 0;
