import type { TimeSource } from "@/core/clock";
import { LinkBudget } from "@/domain/guns/links/link-budget";
import { isConnecting, type LinkInput, NEW_LINK, stepLink } from "@/domain/guns/links/link-machine";
import { isLinked, isRecording, type LinkSlot } from "@/domain/guns/links/link-slot";

export type LinkWish = Pick<LinkSlot, "gun" | "bleId" | "rank" | "sought">;

type Row = { -readonly [Field in keyof LinkSlot]: LinkSlot[Field] };

/** Holds every link's state, and is the one place that changes it. */
export class LinkTable {
  readonly budget = new LinkBudget(() => this.rows);
  private rows: readonly Row[] = [];

  constructor(private readonly clock: TimeSource) {}

  get slots(): readonly LinkSlot[] {
    return this.rows;
  }

  /** Returns the slots that are no longer wanted, and whether the order of the guns has changed. */
  wish(wishes: readonly LinkWish[]): { gone: LinkSlot[]; reordered: boolean } {
    const before = this.rows;
    let moved = false;
    this.rows = wishes.map(({ gun, bleId, rank, sought }) => {
      const row = before.find(({ id }) => id === gun.id);
      moved ||= row !== undefined && row.rank !== rank;
      return Object.assign(row ?? { id: gun.id, gun, bleId, state: NEW_LINK }, { rank, sought });
    });
    const gone = before.filter((row) => !this.rows.includes(row));
    return { gone, reordered: moved || gone.length > 0 };
  }

  /** False when it changed nothing. `bleId` is where the gun has just been heard or reached. */
  apply(slot: LinkSlot, input: LinkInput, bleId = slot.bleId): boolean {
    const row = this.rows.find((one) => one === slot);
    const moment = { now: this.clock.elapsed(), recording: isRecording(slot) };
    const state = row && stepLink(row.state, input, moment);
    if (!row || !state) return false;
    Object.assign(row, { state, bleId });
    this.show(row);
    return true;
  }

  /** The guns that a search or a dial could be made for. */
  waiting(): LinkSlot[] {
    const isIdle = ({ state }: LinkSlot): boolean =>
      state.phase === "waiting" || state.phase === "queued";
    return this.rows.filter((row) => isIdle(row) && this.maySeek(row));
  }

  /** A linked gun shows by itself whether it is live. */
  show(slot: LinkSlot): void {
    if (isLinked(slot)) return;
    const connecting = this.maySeek(slot) && isConnecting(slot.state);
    slot.gun.show({ link: connecting ? "connecting" : "offline" });
  }

  private maySeek(slot: LinkSlot): boolean {
    return slot.sought && this.budget.mayDial(slot.rank);
  }
}
