import { planBatch } from "@/domain/batch/plan";
import { Refusal } from "@/domain/refusal";
import { BLANK_WEIGH_IN, type DepositMethod } from "@/domain/runs/weigh-in";
import { type Played, type Report, reportOn } from "@/scenarios/report";
import { scheduleOf } from "@/scenarios/schedule";
import type { Step, Story } from "@/scenarios/story";
import { createVirtualShop } from "@/test-support/virtual-shop";

function known<T>(names: ReadonlyMap<string, T>, kind: string, name: string): T {
  const found = names.get(name);
  if (found === undefined) throw new Error(`The story has no ${kind} "${name}".`);
  return found;
}

function methodOf(step: Extract<Step, { do: "weigh" }>): DepositMethod {
  if (step.depositedKg != null) return "deposit";
  return step.filmUm != null && step.afterKg == null ? "film" : "beforeAfter";
}

async function take(step: Step, { shop, serials, runIds, commands }: Played): Promise<void> {
  const { recorder, runs, prices, fleet, batches } = shop.workspace;
  const serialsOf = (names: string[]): string[] => names.map((name) => known(serials, "gun", name));
  if (step.do === "restart") return shop.restart();
  if (step.do === "clock") return shop.clock.shiftWall(Math.round(step.shiftS * 1000));
  if (step.do === "prices") {
    const { at, do: _, ...change } = step;
    return prices.update(change);
  }
  if (step.do === "apply") {
    const { at, do: _, id, guns, ...setpoints } = step;
    const sender = batches.of(id);
    sender.watch((batch) => {
      const answered = guns.flatMap((name, index) => {
        const status = batch?.results[index]?.outcome?.status;
        return status ? [[name, status === "applied" ? status : "notApplied"] as const] : [];
      });
      commands[id] = Object.fromEntries(answered);
    });
    sender.send(planBatch({ kind: "set", values: setpoints }, serialsOf(guns).map(fleet.gun)));
    return;
  }
  if (step.do === "start") {
    runIds.set(step.run, recorder.start({ serials: serialsOf(step.guns) }).runId);
    return;
  }

  const runId = known(runIds, "run", step.run);
  // None of its guns could start, so the user has no run to act on.
  if (runId === null) return;
  if (step.do === "stop") return recorder.stop(runId);
  if (step.do === "resume") return void recorder.resume(runId);
  if (step.do === "next") return void runIds.set(step.as, recorder.nextRack(runId).runId);
  const { at, do: _, run, guns, ...typed } = step;
  return runs.edit(runId, {
    weighIn: { ...BLANK_WEIGH_IN, ...typed, method: methodOf(step) },
    coatedBy: guns ? serialsOf(guns) : [...serials.values()],
  });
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

  const played: Played = { shop, serials, runIds: new Map(), commands: {} };
  const { happenings, endsAtMs } = scheduleOf(story);
  for (const happening of happenings) {
    await clock.play(happening.atMs - clock.elapsed());
    if ("gun" in happening) booth.gun(serialOf(happening.gun)).report(happening.measures);
    else {
      await take(happening.step, played).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        const { at, do: action } = happening.step;
        console.error(`The app refused "${action}" at second ${at}: ${error.reason}.`);
      });
    }
  }
  await clock.play(endsAtMs - clock.elapsed());
  // The report reads storage, and a gun that idles throughout has reported to the very end.
  await shop.workspace.recorder.flush();

  const report = await reportOn(played);
  await shop.services.close();
  return report;
}
