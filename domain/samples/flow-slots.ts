import type { Span } from "@/core/span";
import { SAMPLE_CHANNELS } from "@/domain/samples/sample";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

/** A gun's mean flow from one sample to another; one sample where it has no length. */
export type FlowPoint = Span & { powderGs: number };

type Slot = Span & { sum: number; weight: number };

/** Averages a gun's flow, given in order, over slots of time. No slot reaches across a gap. */
export class FlowSlots {
  private readonly slotMs: number;
  private readonly slots: Slot[] = [];
  private open: Slot | undefined;
  private endsMs = -Infinity;

  constructor(slotMs: number) {
    this.slotMs = slotMs;
  }

  add(fromMs: number, toMs: number, powder: number): void {
    let slot = this.open;
    if (!slot || fromMs >= this.endsMs || fromMs - slot.toMs > INTERVAL_CAP_MS) {
      slot = { fromMs, toMs, sum: 0, weight: 0 };
      this.open = slot;
      this.slots.push(slot);
      this.endsMs = (Math.floor(fromMs / this.slotMs) + 1) * this.slotMs;
    }
    const weight = Math.max(1, toMs - fromMs);
    slot.toMs = toMs;
    slot.sum += powder * weight;
    slot.weight += weight;
  }

  points(): FlowPoint[] {
    const { scale } = SAMPLE_CHANNELS.powderGs;
    return this.slots.map(({ fromMs, toMs, sum, weight }) => ({
      fromMs,
      toMs,
      powderGs: sum / weight / scale,
    }));
  }
}
