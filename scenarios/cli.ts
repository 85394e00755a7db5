import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { causeOf } from "@/core/errors";
import { playStory } from "@/scenarios/play";
import { parseStory } from "@/scenarios/story";

async function main(file: string | undefined): Promise<void> {
  if (!file) throw new Error("Usage: npm run -s scenario -- FILE");
  // npm runs scripts from the project's root, wherever the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? "", file));
  const story = parseStory(JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)));
  console.log(JSON.stringify(await playStory(story), null, 2));
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(`The scenario was not played. ${causeOf(error)}`);
  process.exitCode = 1;
});
