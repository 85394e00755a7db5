import { defineConfig } from "vitest/config";
import { compile, MAY_DRAW } from "./test-support/react-compiler.mts";

const EXTENSIONS = [".ts", ".tsx", ".mjs", ".js", ".json"];

const reactCompiler = {
  name: "react-compiler",
  enforce: "pre",
  transform: {
    filter: { id: { include: /\.tsx?$/, exclude: /node_modules|__tests__/ }, code: MAY_DRAW },
    handler: (source, id) => compile(source, id),
  },
};

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    setupFiles: ["test-support/setup.ts"],
    testTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    experimental: { fsModuleCache: true },
    projects: [
      { extends: true, test: { name: "logic", include: ["**/__tests__/**/*.test.ts"] } },
      {
        // Components run as their web build does: on react-native-web, with `.web` twins.
        extends: true,
        plugins: [reactCompiler],
        define: { __DEV__: "false" },
        resolve: {
          alias: { "react-native": "react-native-web", "victory-native/lib": "victory-native/src" },
          extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
          mainFields: ["module", "main"],
        },
        test: {
          name: "components",
          include: ["**/__tests__/**/*.test.tsx"],
          environment: "jsdom",
          setupFiles: ["test-support/component-setup.ts", "rig/aimed-presses.ts"],
          server: {
            deps: {
              inline: [
                /react-navigation|victory-(?!vendor)|@react-native-|\/react-native-(?!web\/)/,
              ],
            },
          },
        },
      },
    ],
  },
});
