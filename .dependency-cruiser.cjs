/** Each floor, and the floors that it may import. */
const FLOORS = {
  app: ["screens", "composition", "design-system", "i18n", "core"],
  screens: ["composition", "components", "domain", "design-system", "i18n", "core"],
  composition: ["infrastructure", "domain", "i18n", "core"],
  components: ["design-system", "domain", "i18n", "core"],
  infrastructure: ["domain", "core"],
  domain: ["core"],
  "design-system": ["core"],
  i18n: ["core"],
  core: [],
};

const importsRunDownward = Object.entries(FLOORS).map(([floor, allowed]) => ({
  name: `${floor}-imports-downward`,
  from: { path: `^${floor}/` },
  to: { pathNot: [`^(${[floor, ...allowed].join("|")})/`, "node_modules", "^assets/"] },
}));

const rules = [
  ...importsRunDownward,
  { name: "no-cycles", from: {}, to: { circular: true } },
  { name: "imports-resolve", from: {}, to: { couldNotResolve: true } },
  { name: "no-test-tools-in-the-app", from: {}, to: { dependencyTypes: ["npm-dev"] } },
  {
    name: "domain-and-core-know-no-platform",
    from: { path: "^(domain|core)/", pathNot: "^core/react/" },
    to: { path: "node_modules/(@?react|@?expo)" },
  },
  {
    name: "services-load-no-platform",
    from: { path: "^composition/services\\.ts$" },
    to: { path: "node_modules/(@?react|@?expo)", reachable: true },
  },
  {
    name: "bluetooth-stays-in-one-folder",
    from: { pathNot: "^infrastructure/ble/" },
    to: { path: "node_modules/react-native-ble-plx" },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: "error", ...rule })),
  options: {
    exclude: "__tests__",
    doNotFollow: "node_modules",
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default", "types"],
      mainFields: ["main", "module", "types"],
    },
  },
};
