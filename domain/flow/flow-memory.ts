import type { TimeSource } from "@/core/clock";
import type { Cancel } from "@/core/signal";
import type { UsualFlow } from "@/domain/flow/usual-flow";
import type { Stored } from "@/domain/ports/catalogue";

/** News waits just long enough for a booth's guns to share one write. */
const NEWS_WAIT_MS = 2000;
const REFINEMENT_WAIT_MS = 300_000;

/** Stands for the powder of a run that names none. */
export const UNNAMED_POWDER = "";

type GunMemory = {
  /** The powder of its last run, which is still in it between racks. */
  powderId: string;
  usuals: Readonly<Record<string, UsualFlow>>;
};

export type StoredFlows = Stored<Record<string, GunMemory | undefined>>;

const BLANK: GunMemory = { powderId: UNNAMED_POWDER, usuals: {} };

/** Each gun's usual flow with each powder. It answers from memory, and storage follows. */
export class FlowMemory {
  private readonly stored: StoredFlows;
  private readonly clock: TimeSource;
  private readonly guns: Map<string, GunMemory | undefined>;
  private write: { dueAt: number; cancel: Cancel } | null = null;
  private closed = false;

  constructor(stored: StoredFlows, clock: TimeSource) {
    this.stored = stored;
    this.clock = clock;
    this.guns = new Map(Object.entries(stored.get()));
  }

  powderOf(serial: string): string {
    return this.of(serial).powderId;
  }

  usualOf(serial: string, powderId?: string): UsualFlow | undefined {
    const gun = this.of(serial);
    return gun.usuals[powderId ?? gun.powderId];
  }

  setPowder(serial: string, powderId: string): void {
    this.guns.set(serial, { ...this.of(serial), powderId });
    this.storeWithin(NEWS_WAIT_MS);
  }

  /** For the powder that the gun holds now. */
  setUsual(serial: string, usual: UsualFlow, weight: "news" | "refinement"): void {
    const { powderId, usuals } = this.of(serial);
    this.guns.set(serial, { powderId, usuals: { ...usuals, [powderId]: usual } });
    this.storeWithin(weight === "news" ? NEWS_WAIT_MS : REFINEMENT_WAIT_MS);
  }

  close(): void {
    this.closed = true;
    this.write?.cancel();
  }

  private of(serial: string): GunMemory {
    return this.guns.get(serial) ?? BLANK;
  }

  private storeWithin(waitMs: number): void {
    const dueAt = this.clock.elapsed() + waitMs;
    if (this.closed || (this.write && this.write.dueAt <= dueAt)) return;
    this.write?.cancel();
    const cancel = this.clock.after(waitMs, () => {
      this.write = null;
      // The recorder tells the user of a full disk; here it is enough to try again.
      this.stored
        .update(Object.fromEntries(this.guns))
        .catch(() => this.storeWithin(REFINEMENT_WAIT_MS));
    });
    this.write = { dueAt, cancel };
  }
}
