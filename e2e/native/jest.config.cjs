const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: require("node:path").join(__dirname, "../.."),
  roots: ["<rootDir>/e2e/native"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/e2e/native/setup.ts"],
  resolver: require.resolve("react-native-worklets/jest/resolver"),
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        plugins: [require.resolve("@babel/plugin-transform-dynamic-import")],
        caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!@?(react-native|expo|react-navigation|gorhom|victory)|standard-navigation)",
    "/node_modules/@react-native/babel-preset/",
  ],
  // As Metro does, these two are read from their source.
  moduleNameMapper: {
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
});

// React Query keeps what it has read for minutes, on timers that would hold the process.
module.exports = {
  forceExit: true,
  projects: ["ios", "android"].map(project),
  testTimeout: 300_000,
};
