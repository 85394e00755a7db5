import { Refusal } from "@/domain/refusal";
import { known, type Played, serialsOf } from "@/scenarios/played";
import { reportOn } from "@/scenarios/report";
import type { Report } from "@/scenarios/reports/part";
import { scheduleOf } from "@/scenarios/schedule";
import type { Step } from "@/scenarios/steps/step";
import type { Story } from "@/scenarios/story";
import { createVirtualShop } from "@/test-support/virtual-shop";

async function take(step: Step, played: Played): Promise<void> {
  try {
    await step.take(played);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(`The app refused "${step.do}" at second ${step.at}: ${error.reason}.`);
  }
}

async function groupThoseThatStartTogether({ steps }: Story, played: Played): Promise<void> {
  const starts = steps.filter((step) => step.do === "start" && step.guns.length > 1);
  for (const [name, guns] of new Map(starts.map(({ guns }) => [guns.join(), guns]))) {
    await played.shop.workspace.groups.save({ name, serials: serialsOf(played, guns) });
  }
}

/** Plays a story through the app's own services. It sets the process's time zone to the story's. */
export async function playStory(story: Story): Promise<Report> {
  process.env.TZ = story.zone;
  const serials = new Map(Object.keys(story.guns).map((name, index) => [name, `SIM-${index}`]));
  const serialOf = (name: string): string => known(serials, "gun", name);
  const scripts = Object.entries(story.guns);
  const shop = await createVirtualShop({
    startsAt: Date.parse(story.startsAt),
    autoReport: false,
    guns: scripts.map(([name, { maxKV }]) => ({ serial: serialOf(name), name, maxKV })),
  });
  const { clock, booth } = shop;
  for (const [name, { echo = "always" }] of scripts) booth.gun(serialOf(name)).set({ echo });

  const streamAt = shop.workspace.recorder.streamNow();
  const played: Played = { shop, streamAt, serials, runIds: new Map(), commands: {} };
  await groupThoseThatStartTogether(story, played);
  const { happenings, endsAtMs } = scheduleOf(story);
  for (const happening of happenings) {
    await clock.play(happening.atMs - clock.elapsed());
    if ("gun" in happening) booth.gun(serialOf(happening.gun)).report(happening.measures);
    else await take(happening.step, played);
  }
  await clock.play(endsAtMs - clock.elapsed());
  // The report reads storage, and a gun that idles throughout has reported to the very end.
  await shop.workspace.recorder.flush();

  const report = await reportOn(played);
  await shop.services.close();
  return report;
}
