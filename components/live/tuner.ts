import debounce from "lodash.debounce";
import type { TimeSource } from "@/core/clock";
import { createEmitter, createSignal, type Emitter, type Signal } from "@/core/signal";
import type { CommandRefusal, Gun, Setpoints } from "@/domain/guns/gun";
import { limitBrokenBy } from "@/domain/guns/setpoint-rules";

const DEBOUNCE_MS = 300;
/** A change older than this has outlived a pause of the app, and would surprise the operator. */
const STALE_MS = 1500;

export const TUNED_FIELDS = ["kV", "mA"] as const;
export type TunedField = (typeof TUNED_FIELDS)[number];

export type Request = { change: Partial<Setpoints>; recipeName?: string };
export type Miss = Request & { cause: CommandRefusal | { reason: "tooLate" } };

/** One gun's hand controls. It is tied to that gun for life, so nothing pending can reach another. */
export type Tuner = {
  /** Changed by hand and not sent yet. */
  waiting: Signal<Partial<Setpoints>>;
  /** The last request that failed, until the next one is made. */
  miss: Signal<Miss | null>;
  onApplied: Emitter<Request>["on"];
  /** Where a field is heading, for the next step to start from. */
  target(field: TunedField): number | null;
  set(field: TunedField, value: number): void;
  /** Sends at once, in place of anything that waits. */
  apply(request: Request): void;
  /** Sends what waits now, for when its timer may not get its turn. */
  flush(): void;
  dismissMiss(): void;
};

export function createTuner(gun: Gun, clock: TimeSource): Tuner {
  const waiting = createSignal<Partial<Setpoints>>({});
  const miss = createSignal<Miss | null>(null);
  const applied = createEmitter<Request>();

  async function send(request: Request): Promise<void> {
    const { unconfirmed, identity } = gun.state.get();
    // A command that goes out takes over the fields of the one in flight, and fails for them too.
    const carried = limitBrokenBy(request.change, identity) ? null : unconfirmed;
    const outcome = await gun.send(request.change);
    if (outcome.status === "applied") applied.emit(request);
    if (outcome.status === "notApplied") {
      miss.set({ ...request, change: { ...carried, ...request.change }, cause: outcome });
    }
  }

  function release(field: TunedField, value: number, changedAt: number): void {
    const change = { [field]: value };
    if (clock.elapsed() - changedAt <= STALE_MS) void send({ change });
    else miss.set({ change: { ...miss.get()?.change, ...change }, cause: { reason: "tooLate" } });
    const { [field]: _released, ...others } = waiting.get();
    waiting.set(others);
  }

  const timers = { kV: debounce(release, DEBOUNCE_MS), mA: debounce(release, DEBOUNCE_MS) };

  return {
    waiting,
    miss,
    onApplied: applied.on,
    target(field) {
      const { unconfirmed, setpoints } = gun.state.get();
      return waiting.get()[field] ?? unconfirmed?.[field] ?? setpoints?.[field] ?? null;
    },
    set(field, value) {
      miss.set(null);
      waiting.set({ ...waiting.get(), [field]: value });
      timers[field](field, value, clock.elapsed());
    },
    apply(request) {
      for (const field of TUNED_FIELDS) timers[field].cancel();
      miss.set(null);
      void send(request);
      waiting.set({});
    },
    flush() {
      for (const field of TUNED_FIELDS) timers[field].flush();
    },
    dismissMiss: () => miss.set(null),
  };
}
