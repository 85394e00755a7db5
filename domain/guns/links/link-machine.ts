import type { BondFault } from "@/domain/guns/fleet";

const FIRST_BACKOFF_MS = 1000;
const LONGEST_ABSENT_MS = { recording: 2000, other: 10_000 };
// Each try at a gun that will not connect can hold the radio for seconds, so these are rarer.
const LONGEST_REFUSED_MS = { recording: 8000, other: 30_000 };
const FLAP_MS = 2000;
const FLAPS_BEFORE_BACKOFF = 3;
/** Long enough for a device that was recording a gun to take it back after a dropout. */
const COURTESY_MS = 5000;
const AT_ONCE = Number.NEGATIVE_INFINITY;

/** What has gone wrong lately, which decides how soon the next try comes. */
type Setbacks = {
  /** Searches and dials that failed since its last link. */
  misses: number;
  /** Times in a row that it went without a link although it was in range. */
  refusals: number;
  /** Links in a row that dropped as soon as they were made. */
  flaps: number;
  /** Another gun gave up its link for this one, in vain. */
  wastedRoom: boolean;
  /** It has had no link here yet, so while it was unheard another device may have held it. */
  stranger: boolean;
  /** Since when such a gun has been heard. */
  freeSince: number | null;
};

type Phase =
  /** To be searched for when due. */
  | { phase: "waiting"; dueAt: number }
  /** To be dialled: `heard` advertising, or blind by its last id. */
  | { phase: "queued" | "dialling"; heard: boolean }
  /** Connected, and the system is asking the user to pair. */
  | { phase: "confirming" }
  | { phase: "linked"; since: number }
  /** Left alone until the user acts, since each dial would raise the prompt or fail again. */
  | { phase: "unbonded"; fault: BondFault };

export type LinkStage = Phase & { setbacks: Setbacks };

export type LinkInput =
  | { type: "heard" | "unheard" | "tryBlind" | "dial" | "prompted" | "opened" | "abandoned" }
  /** `hurry` ends a backoff; `overheard` ends it for a gun that was only absent. */
  | { type: "hurry" | "overheard" | "userRetry" }
  /** `displaced`: its link went to another gun. `otherLost`: another gun has dropped too. */
  | { type: "displaced" | "otherLost" }
  | { type: "lost"; alone: boolean }
  | { type: "failed"; hadDonor?: boolean; roomToMake?: boolean; bond?: BondFault };

type Moment = { now: number; recording: boolean };

const NO_SETBACKS: Setbacks = {
  misses: 0,
  refusals: 0,
  flaps: 0,
  wastedRoom: false,
  stranger: false,
  freeSince: null,
};

const searchNow = (setbacks: Setbacks): LinkStage => ({
  phase: "waiting",
  dueAt: AT_ONCE,
  setbacks,
});

const queue = (heard: boolean, setbacks: Setbacks): LinkStage => ({
  phase: "queued",
  heard,
  setbacks,
});

export const NEW_LINK = searchNow({ ...NO_SETBACKS, stranger: true });

function waitUntil(dueAt: number, setbacks: Setbacks): LinkStage {
  return { phase: "waiting", dueAt, setbacks: { ...setbacks, misses: setbacks.misses + 1 } };
}

function backOff(setbacks: Setbacks, { now, recording }: Moment): LinkStage {
  const longest = setbacks.refusals > 0 ? LONGEST_REFUSED_MS : LONGEST_ABSENT_MS;
  const delayMs = FIRST_BACKOFF_MS * 2 ** Math.max(setbacks.misses, setbacks.refusals);
  return waitUntil(now + Math.min(delayMs, longest[recording ? "recording" : "other"]), setbacks);
}

function afterHearing(setbacks: Setbacks, { now, recording }: Moment): LinkStage {
  const freeSince = setbacks.freeSince ?? now;
  const dueAt = freeSince + COURTESY_MS;
  const mayBeOwed = setbacks.stranger && setbacks.misses > 0 && setbacks.refusals === 0;
  return mayBeOwed && !recording && now < dueAt
    ? { phase: "waiting", dueAt, setbacks: { ...setbacks, freeSince } }
    : queue(true, setbacks);
}

function afterLoss(heldMs: number, alone: boolean, before: Setbacks, at: Moment): LinkStage {
  const setbacks = { ...before, flaps: heldMs < FLAP_MS ? before.flaps + 1 : 0 };
  const flapsOver = setbacks.flaps - FLAPS_BEFORE_BACKOFF;
  if (flapsOver > 0) return backOff({ ...setbacks, misses: flapsOver - 1 }, at);
  // Of several guns lost together any may be gone, so they are searched for instead of dialled.
  return alone ? queue(false, setbacks) : searchNow(setbacks);
}

function afterFailure(
  state: LinkStage,
  { hadDonor = false, roomToMake = false, bond }: LinkInput & { type: "failed" },
  at: Moment,
): LinkStage {
  const { refusals, wastedRoom } = state.setbacks;
  // Android can report a declined prompt as a mere drop, so the second such end counts as one.
  const fault = bond ?? (state.phase === "confirming" && refusals > 0 ? "bondRefused" : null);
  // A stray error code must not cost a recording, so a recording gun gets a second dial.
  if (fault && (refusals > 0 || !at.recording)) {
    return { phase: "unbonded", fault, setbacks: state.setbacks };
  }
  if (!isInRange(state)) return backOff(state.setbacks, at);
  const setbacks = {
    ...state.setbacks,
    refusals: refusals + 1,
    wastedRoom: wastedRoom || hadDonor,
  };
  const againAtOnce = refusals === 0 || (roomToMake && !setbacks.wastedRoom);
  return againAtOnce ? queue(true, setbacks) : backOff(setbacks, at);
}

export const isInRange = (state: LinkStage): boolean =>
  state.phase === "confirming" || ("heard" in state && state.heard);

/** Whether a link is expected any moment, as opposed to hoped for. */
export const isConnecting = (state: LinkStage): boolean =>
  state.phase !== "unbonded" &&
  (state.setbacks.misses === 0 || (isInRange(state) && state.setbacks.refusals === 0));

/** Null when the input changes nothing. */
export function stepLink(state: LinkStage, input: LinkInput, at: Moment): LinkStage | null {
  const { setbacks } = state;
  const { type } = input;
  if (type === "opened") {
    return { phase: "linked", since: at.now, setbacks: { ...NO_SETBACKS, flaps: setbacks.flaps } };
  }

  switch (state.phase) {
    case "linked":
      if (type === "lost") return afterLoss(at.now - state.since, input.alone, setbacks, at);
      return type === "displaced"
        ? waitUntil(at.now + LONGEST_REFUSED_MS.other, { ...setbacks, refusals: 1 })
        : null;
    case "waiting": {
      const onlyAbsent = setbacks.refusals === 0 && setbacks.flaps <= FLAPS_BEFORE_BACKOFF;
      if (type === "hurry" || (type === "overheard" && onlyAbsent)) return searchNow(setbacks);
      if (type === "heard") return afterHearing(setbacks, at);
      if (type === "tryBlind") return queue(false, setbacks);
      // One search may have been held back by the phone, so it takes two to call a gun absent.
      const refusals = setbacks.refusals > 1 ? 1 : 0;
      return type === "unheard" ? backOff({ ...setbacks, refusals, freeSince: null }, at) : null;
    }
    case "queued":
      if (type === "dial") return { ...state, phase: "dialling" };
      if (type === "heard") return queue(true, setbacks);
      if (type === "unheard") return backOff(setbacks, at);
      return type === "otherLost" && !state.heard ? searchNow(setbacks) : null;
    case "dialling":
      if (type === "prompted") return { phase: "confirming", setbacks };
      if (type === "abandoned") return state.heard ? queue(true, setbacks) : searchNow(setbacks);
      return type === "failed" ? afterFailure(state, input, at) : null;
    case "confirming":
      return type === "failed" ? afterFailure(state, input, at) : null;
    case "unbonded":
      return type === "userRetry" ? NEW_LINK : null;
  }
}
