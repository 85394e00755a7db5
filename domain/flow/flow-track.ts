import { median } from "@/core/numbers";
import { type FlowFlag, isTriggered, SAME_FAULT_MS } from "@/domain/flow/flow-flag";
import type { FlowMemory } from "@/domain/flow/flow-memory";
import {
  isFirm,
  isOwn,
  LESSON_S,
  sideOf,
  standIn,
  type UsualFlow,
  usualAfter,
} from "@/domain/flow/usual-flow";
import type { Reading } from "@/domain/guns/gun";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

const FLAG_AFTER_MS = 10_000;
/** Flow this near the usual ends a flag at once, so that a gun on the line does not flicker. */
const RECOVERED_SHARE = 0.1;
/** The flow takes this long to follow a new setpoint. */
const SETTLE_MS = 3000;
/** A gun is not held to fewer of its own seconds than this, which may be one spurt. */
const FIRST_IMPRESSION_S = 5;

/** Judges one gun's flow with one powder, second by second on the gun's own tick. */
export class FlowTrack {
  /** It outlasts a pause, which unblocks no hose, and not a break, in which one may be cleaned. */
  verdict: FlowFlag | null = null;
  private readonly serial: string;
  private readonly memory: FlowMemory;
  private readonly peersRate: () => number | null;
  private usual: UsualFlow | undefined;
  private boot: number | null = null;
  private tickMs = 0;
  private triggered = false;
  private setpointPct: number | null = null;
  private settlingMs = 0;
  /** Rates of unflagged seconds that the usual has not taken in yet. */
  private lesson: number[] = [];
  /** Their median, once asked for. With a new powder, each peer asks at each of its readings. */
  private lessonRate: number | null = null;
  private side: FlowFlag | null = null;
  /** Spraying time on this side of the usual. A pause neither adds to it nor resets it. */
  private sideMs = 0;
  private lastRate = 0;
  private restMs = 0;
  /** Whether this pull of the trigger has been judged yet. */
  private judged = false;

  constructor(serial: string, memory: FlowMemory, peersRate: () => number | null) {
    this.serial = serial;
    this.memory = memory;
    this.peersRate = peersRate;
    this.usual = memory.usualOf(serial);
  }

  /** Of the last reading; none with the trigger off. */
  get flag(): FlowFlag | null {
    return this.judged ? this.verdict : null;
  }

  /** Grams a second for each percent that this gun is known to give, by which peers are judged. */
  get knownRate(): number | null {
    if (this.usual) return this.usual.gsPerPct;
    this.lessonRate ??= median(this.lesson);
    return this.lessonRate;
  }

  hear(reading: Reading, setpointPct: number): void {
    const { boot, tickMs } = reading;
    const { tickMs: lastMs, triggered: wasTriggered } = this;
    let stepMs = Infinity;
    if (boot !== this.boot) this.boot = boot;
    else if (tickMs - (tickMs % 1000) === lastMs - (lastMs % 1000)) return;
    else stepMs = tickMs > lastMs ? tickMs - lastMs : lastMs - tickMs;
    this.tickMs = tickMs;
    if (setpointPct !== this.setpointPct) {
      if (this.setpointPct !== null) this.settlingMs = SETTLE_MS;
      this.setpointPct = setpointPct;
    } else if (this.settlingMs > 0) this.settlingMs -= stepMs;
    const triggered = isTriggered(reading);
    this.triggered = triggered;
    // The first reading of a pull catches the flow on its way up.
    if (triggered && wasTriggered && setpointPct > 0 && stepMs <= INTERVAL_CAP_MS) {
      this.restMs = 0;
      if (this.settlingMs <= 0) this.judge(reading.powderGs, setpointPct, stepMs);
      return;
    }
    this.judged = false;
    this.restMs += stepMs;
    if (this.restMs >= SAME_FAULT_MS) this.acquit();
  }

  /** False for a gun that gives no powder, which is always low. */
  takeAsUsual(): boolean {
    if (this.lastRate === 0) return false;
    this.setUsual(standIn(this.lastRate), "news");
    this.dropLesson();
    this.acquit();
    return true;
  }

  private setUsual(usual: UsualFlow, weight: "news" | "refinement"): void {
    this.usual = usual;
    this.memory.setUsual(this.serial, usual, weight);
  }

  private dropLesson(): void {
    this.lesson = [];
    this.lessonRate = null;
  }

  private acquit(): void {
    this.side = null;
    this.verdict = null;
  }

  private judge(flowGs: number, pct: number, stepMs: number): void {
    const expected = this.usual?.gsPerPct ?? this.guessedRate();
    const side = this.sideAgainst(expected, flowGs, pct);
    const rate = flowGs / pct;
    const sideMs = side === this.side ? this.sideMs + stepMs : stepMs;
    this.judged = true;
    this.lastRate = rate;
    this.sideMs = sideMs;
    this.side = side;
    if (side || this.verdict) {
      if (sideMs >= FLAG_AFTER_MS) this.decide(side, expected);
      else if (side !== this.verdict && !this.lingers(expected, flowGs, pct)) this.verdict = null;
    }
    if (!side && !this.verdict) this.learn(rate);
  }

  private guessedRate(): number | null {
    const own = this.lesson.length >= FIRST_IMPRESSION_S ? this.knownRate : null;
    const peers = this.peersRate();
    return own === null || peers === null ? (own ?? peers) : Math.max(own, peers);
  }

  private sideAgainst(expected: number | null, flowGs: number, pct: number): FlowFlag | null {
    if (flowGs === 0) return "low";
    const side = expected === null ? null : sideOf(flowGs, expected * pct);
    if (side !== "high") return side;
    // Only a gun's own usual can make it high, and a young one needs its peers to agree.
    const { usual } = this;
    if (!isOwn(usual)) return null;
    if (isFirm(usual)) return "high";
    const peers = this.peersRate();
    return peers !== null && sideOf(flowGs, peers * pct) === "high" ? "high" : null;
  }

  private lingers(expected: number | null, flowGs: number, pct: number): boolean {
    return expected !== null && sideOf(flowGs, expected * pct, RECOVERED_SHARE) === this.verdict;
  }

  private decide(verdict: FlowFlag | null, expected: number | null): void {
    this.verdict = verdict;
    if (!verdict) return;
    this.dropLesson();
    // Kept, so that the fault is not learned when the gun next sprays without its peers.
    if (expected !== null && !this.usual) this.setUsual(standIn(expected), "news");
  }

  private learn(rate: number): void {
    this.lessonRate = null;
    if (this.lesson.push(rate) < LESSON_S) return;
    const before = this.usual;
    const after = usualAfter(before, median(this.lesson) ?? rate);
    this.dropLesson();
    if (after.gsPerPct === before?.gsPerPct && after.seenS === before.seenS) return;
    this.setUsual(after, after.seenS === LESSON_S ? "news" : "refinement");
  }
}
