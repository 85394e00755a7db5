import type { LinkSlot } from "@/domain/guns/links/link-slot";

/** A search or a dial. */
export type Errand = {
  /** The known gun that it dials. */
  slot?: LinkSlot;
  /** The user is waiting for it, so it gives way to nothing. */
  firm?: boolean;
  isNeeded(): boolean;
  abandon(): void;
};

type Task = () => Promise<unknown>;

type Source = {
  next(): Promise<unknown> | null;
  /** Called when a task has ended or stepped aside; `idle` when no other follows. */
  onPause(idle: boolean): void;
};

/** Runs one search or dial at a time, since Android queues them anyway. */
export class Errands {
  /** The one that holds the radio. */
  underway: Errand | null = null;
  private readonly open = new Set<Errand>();
  private readonly turns: Task[] = [];
  private working = false;
  private goOn = (): void => {};

  constructor(private readonly source: Source) {}

  /** Runs a task ahead of all that `next` would give. */
  takeTurn<T>(task: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => this.turns.push(() => task().then(resolve, reject)));
  }

  async run<T>(errand: Errand, done: Promise<T>): Promise<{ result: T; abandoned: boolean }> {
    this.underway = errand;
    this.open.add(errand);
    const result = await done;
    if (this.underway === errand) this.underway = null;
    return { result, abandoned: !this.open.delete(errand) };
  }

  abandon(errand = this.underway): void {
    if (errand && this.open.delete(errand)) errand.abandon();
  }

  /** The errand under way now waits for a person, and the radio is free for the next. */
  stepAside(): void {
    this.underway = null;
    this.goOn();
  }

  wake(): void {
    for (const errand of [...this.open]) if (!errand.isNeeded()) this.abandon(errand);
    if (!this.working) void this.work();
  }

  private async work(): Promise<void> {
    this.working = true;
    // Guns that drop together are then planned for together.
    await Promise.resolve();
    const next = (): Promise<unknown> | null => this.turns.shift()?.() ?? this.source.next();
    for (let task = next(); task; task = next()) {
      // A task that stepped aside ends long after its turn.
      const ended = task.then(() => this.wake());
      await new Promise<void>((resolve) => {
        this.goOn = resolve;
        void ended.then(resolve);
      });
      this.source.onPause(false);
    }
    this.working = false;
    this.source.onPause(true);
  }
}
