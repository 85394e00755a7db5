import { transformSync } from "@babel/core";

/** Source without a hook or a tag has nothing to compile. */
export const MAY_DRAW = /\buse[A-Z]|<\/|\/>/;

/** Metro and jest get the compiler from Expo's preset. This runs it alone, for Vitest. */
export function compile(source, filename, options = {}) {
  const { code, map } = transformSync(source, {
    filename,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith("x") ? ["typescript", "jsx"] : ["typescript"] },
    plugins: [["react-compiler", options]],
  });
  return { code, map };
}
