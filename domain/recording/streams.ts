import { repeatEvery } from "@/core/clock";
import { type Cancel, cancelAll } from "@/core/signal";
import type { Fleet } from "@/domain/guns/fleet";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { RecordingStore, RecordingWrite, StreamHead } from "@/domain/ports/recording-store";
import { GunStream, type StreamSurroundings, type StreamTail } from "@/domain/stream/gun-stream";
import type { Block } from "@/domain/stream/stream";

const DAY_MS = 86_400_000;
/** Readings that are in no session and hold no unassigned powder are kept this long. */
const IDLE_KEPT_MS = 7 * DAY_MS;

export type StreamsNeeds = Omit<StreamSurroundings, "time" | "onSample"> &
  Pick<Catalogues, "pairedGuns"> & {
    fleet: Pick<Fleet, "gun">;
    store: Pick<RecordingStore, "sweep">;
  };

/** The stream of every paired gun, whether it records or not. */
export class Streams {
  private readonly needs: StreamsNeeds & StreamSurroundings;
  private readonly streams = new Map<string, GunStream>();
  private readonly tails: Record<string, StreamTail>;
  private readonly stops: Cancel[];
  private sweptUntil: number;

  constructor(needs: StreamsNeeds & StreamSurroundings, head: StreamHead | null) {
    const { pairedGuns, clock, time } = needs;
    this.needs = needs;
    this.tails = { ...head?.tails };
    const listen = (): void => {
      for (const { id } of pairedGuns.get()) this.of(id);
    };
    listen();
    // The last launch swept at least once a day.
    this.sweptUntil = (head?.clock.at ?? time.now()) - IDLE_KEPT_MS - DAY_MS;
    this.stops = [pairedGuns.watch(listen), repeatEvery(clock, DAY_MS, () => this.sweep())];
    if (head) this.sweep(head.clock.at);
  }

  of(serial: string): GunStream {
    let stream = this.streams.get(serial);
    if (!stream) {
      stream = new GunStream(this.needs, this.needs.fleet.gun(serial), this.tails[serial]);
      this.streams.set(serial, stream);
    }
    return stream;
  }

  takeWrite(): Pick<RecordingWrite, "blocks" | "events"> & Pick<StreamHead, "tails"> {
    const blocks: Block[] = [];
    const events: RecordingWrite["events"][number][] = [];
    this.streams.forEach((stream, serial) => {
      const tail = stream.tail();
      if (tail) this.tails[serial] = tail;
      blocks.push(...stream.takeBlocks());
      for (const event of stream.takeEvents()) events.push({ serial, event });
    });
    return { blocks, events, tails: { ...this.tails } };
  }

  close(): void {
    cancelAll(this.stops);
    for (const stream of this.streams.values()) stream.close();
  }

  /** At launch it goes by the last write, since a wrong clock must not take readings early. */
  private sweep(now = this.needs.time.now()): void {
    const [fromAt, toAt] = [this.sweptUntil, now - IDLE_KEPT_MS];
    this.sweptUntil = toAt;
    const spans = Object.keys(this.tails).map((serial) => ({ serial, fromAt, toAt }));
    // What a failed sweep leaves only takes room.
    this.needs.store.sweep(spans).catch(() => undefined);
  }
}
