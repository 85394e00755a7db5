import debounce from "lodash.debounce";
import { createMissLog, type MissLog } from "@/components/live/miss-log";
import { type Request, requestToRetry } from "@/components/live/misses";
import type { TimeSource } from "@/core/clock";
import { createEmitter, createSignal, type Emitter, type Signal } from "@/core/signal";
import type { Recipe } from "@/domain/catalogue/entries";
import { type Presets, sameSetpoints } from "@/domain/catalogue/presets";
import { type Gun, hasLink, type Setpoints } from "@/domain/guns/gun";
import {
  atGunResolution,
  headingFor,
  holdsAllOf,
  limitBrokenBy,
} from "@/domain/guns/setpoint-rules";

const DEBOUNCE_MS = 300;
/** A change older than this has outlived a pause of the app, and would surprise the operator. */
const STALE_MS = 1500;

type Field = keyof Setpoints;

/** One gun's hand controls. It is tied to that gun for life, so nothing pending can reach another. */
export type Tuner = {
  /** Changed by hand and not sent yet. */
  waiting: Signal<Partial<Setpoints>>;
  misses: Omit<MissLog, "add" | "supersede">;
  /** With the recipe that was asked for, if the gun now holds it as it stands. */
  onApplied: Emitter<Recipe | null>["on"];
  /** Where a field is heading, for the next step to start from. */
  target(field: Field): number | null;
  set(field: Field, value: number): void;
  /** Sends at once, in place of anything that waits. */
  applyRecipe(recipe: Recipe): void;
  /** The same for values that have no name. */
  apply(change: Partial<Setpoints>): void;
  /** Sends what was missed again. */
  retry(): void;
  /** Sends what waits now, for when its timer may not get its turn. */
  flush(): void;
};

export function createTuner(gun: Gun, clock: TimeSource, presets: Presets): Tuner {
  const waiting = createSignal<Partial<Setpoints>>({});
  const misses = createMissLog(gun);
  const applied = createEmitter<Recipe | null>();

  async function send({ change: asked, recipe }: Request): Promise<void> {
    const { link, setpoints, unconfirmed, identity } = gun.state.get();
    const goesOut = hasLink(link) && !limitBrokenBy(asked, identity);
    // A command that goes out takes over the fields of the one in flight, and fails for them too.
    const change = goesOut ? { ...unconfirmed, ...asked } : asked;
    const outcome = await gun.send(asked);
    if (outcome.status === "applied") {
      const current = presets.get().recipes.find(({ id }) => id === recipe?.id);
      applied.emit(current && sameSetpoints(current, outcome.setpoints) ? current : null);
    }
    if (outcome.status !== "notApplied") return;
    const unanswered = goesOut && outcome.reason !== "refusedByGun";
    const doubt = setpoints && holdsAllOf(setpoints, change) ? "moot" : "open";
    misses.add({ change, recipe, cause: outcome, fate: unanswered ? doubt : "failed" });
  }

  function release(field: Field, value: number, changedAt: number): void {
    const change = { [field]: value };
    if (clock.elapsed() - changedAt <= STALE_MS) void send({ change });
    else misses.add({ change, cause: { reason: "tooLate" }, fate: "failed" });
    const { [field]: _released, ...others } = waiting.get();
    waiting.set(others);
  }

  const timer = (): ReturnType<typeof debounce<typeof release>> => debounce(release, DEBOUNCE_MS);
  const timers = { kV: timer(), mA: timer(), powderFlowPct: timer(), airFlowM3h: timer() };

  function sendInstead(request: Request): void {
    for (const one of Object.values(timers)) one.cancel();
    misses.clear();
    void send(request);
    waiting.set({});
  }

  return {
    waiting,
    misses,
    onApplied: applied.on,
    target: (field) => waiting.get()[field] ?? headingFor(gun.state.get())?.[field] ?? null,
    set(field, value) {
      misses.supersede({ [field]: value });
      waiting.set({ ...waiting.get(), [field]: value });
      timers[field](field, value, clock.elapsed());
    },
    applyRecipe(recipe) {
      presets.prefer([gun.id], recipe.id);
      sendInstead({ change: atGunResolution(recipe), recipe });
    },
    apply: (change) => sendInstead({ change }),
    retry() {
      const request = requestToRetry(misses.get(), presets.get().recipes);
      misses.clear();
      if (request) void send(request);
    },
    flush() {
      for (const one of Object.values(timers)) one.flush();
    },
  };
}
