import type { TimeSource } from "@/core/clock";
import { type Cancel, cancelAll, type Signal } from "@/core/signal";
import { type PresetBook, presetHeld } from "@/domain/catalogue/presets";
import type { FlowFlags } from "@/domain/flow/flow-flag";
import type { Gun, Reading, Setpoints } from "@/domain/guns/gun";
import { BlockWriter, steadyShift } from "@/domain/stream/block";
import { Cadence, type Tick } from "@/domain/stream/cadence";
import {
  type Block,
  ConditionTrack,
  type GunEvent,
  type GunNews,
  NO_CONDITION,
  type StreamSample,
  toSample,
} from "@/domain/stream/stream";
import type { StreamClock } from "@/domain/stream/stream-clock";

/** What a stream needs in order to go on after a restart. */
export type StreamTail = { last: StreamSample; tick: Tick | null };

export type StreamSurroundings = {
  clock: TimeSource;
  time: StreamClock;
  presets: Signal<PresetBook>;
  flags: Signal<FlowFlags>;
  onSample(serial: string, sample: StreamSample, earlier: StreamSample | null): void;
};

/** The growing end of one gun's stream, with all that has not been handed to storage yet. */
export class GunStream {
  readonly gun: Gun;
  last: StreamSample | null;
  private readonly around: StreamSurroundings;
  private readonly cadence: Cadence;
  private readonly blocks: BlockWriter;
  private readonly track = new ConditionTrack();
  private readonly listening: Cancel[];
  private events: GunEvent[] = [];
  /** News that the next reading gives its place. */
  private readonly unplaced: GunNews[] = [];
  private setpoints: Setpoints | null = null;
  private told = "";
  /** Unknown at first, since the last launch may have left a flag standing. */
  private flags: FlowFlags | undefined;

  constructor(around: StreamSurroundings, gun: Gun, tail?: StreamTail) {
    this.around = around;
    this.gun = gun;
    this.last = tail?.last ?? null;
    this.cadence = new Cadence(around.time, tail?.tick ?? null);
    this.blocks = new BlockWriter(gun.id);
    this.listening = [
      gun.onReading(this.hear.bind(this)),
      gun.state.watch(({ setpoints }) => setpoints === this.setpoints || this.noteSetpoints()),
      around.presets.watch(() => this.noteSetpoints()),
    ];
    this.noteSetpoints();
  }

  /** When a reading last arrived, in stream time. */
  get heardAt(): number {
    return this.cadence.heardAt;
  }

  /** It holds from the next sample on. While the gun is silent, it keeps its own instant. */
  note(news: GunNews): void {
    const { last, around } = this;
    const live = this.gun.state.get().link === "live";
    if (live || !last || around.time.inDoubt || this.unplaced.length > 0) {
      this.unplaced.push(news);
      return;
    }
    const at = Math.max(around.time.now(), last.at + 1);
    this.keep({ ...news, at, offsetMs: last.offsetMs + at - last.at });
  }

  takeBlocks(): Block[] {
    return this.blocks.takeBlocks();
  }

  takeEvents(): GunEvent[] {
    const { events } = this;
    this.events = [];
    return events;
  }

  tail(): StreamTail | null {
    const { last, cadence } = this;
    const tick = cadence.tick && { boot: cadence.tick.boot, tickMs: cadence.tick.tickMs };
    return last && { last: { ...last, condition: NO_CONDITION }, tick };
  }

  close(): void {
    cancelAll(this.listening);
  }

  private keep(event: GunEvent): void {
    this.events.push(event);
    this.track.add(event);
  }

  private noteSetpoints(): void {
    const { setpoints } = this.gun.state.get();
    this.setpoints = setpoints;
    if (!setpoints) return;
    const recipe = presetHeld(this.around.presets.get(), this.gun.id, setpoints);
    const told = JSON.stringify([setpoints, recipe]);
    if (told !== this.told) this.note({ kind: "setpoints", setpoints, recipe });
    this.told = told;
  }

  private noteFlag(): void {
    const { flags: before, gun } = this;
    this.flags = this.around.flags.get();
    const flag = this.flags[gun.id];
    if (!before || flag !== before[gun.id])
      this.unplaced.push({ kind: "flow", flag: flag ?? null });
  }

  private hear(reading: Reading): void {
    const { last, around, cadence, unplaced } = this;
    const place = cadence.place(reading, last);
    if (!place) return;
    if (around.flags.get() !== this.flags) this.noteFlag();
    if (cadence.gapUnknown) unplaced.push({ kind: "unknownGap" });
    if (unplaced.length > 0) {
      for (const news of unplaced.splice(0)) this.keep({ ...news, ...place });
    }

    const wallShiftMs = steadyShift(around.clock.now() - cadence.heardAt, last?.wallShiftMs);
    const sample = toSample(reading, place, wallShiftMs, this.track.advanceTo(place.at));
    this.blocks.add(sample);
    this.last = sample;
    around.onSample(this.gun.id, sample, last);
  }
}
