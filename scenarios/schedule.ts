import type { Measures } from "@/domain/guns/gun";
import type { Step } from "@/scenarios/steps/step";
import type { Story } from "@/scenarios/story";

const EPILOGUE_S = 10;
const IDLE: Measures = { kV: 0, mA: 0, powderGs: 0, airM3h: 0, powerW: 10 };

type Happening = { atMs: number } & ({ step: Step } | { gun: string; measures: Measures });

const toMs = (seconds: number): number => Math.round(seconds * 1000);

/** An open run refuses a new currency, so prices precede a Start of their instant but follow a Stop. */
function leadsItsInstant(step: Step, index: number, steps: Step[]): boolean {
  const endsARun = (other: Step): boolean => other.do === "stop" || other.do === "next";
  return (
    step.do === "prices" &&
    !steps.slice(0, index).some((other) => other.at === step.at && endsARun(other))
  );
}

/** Everything in a story, in the order in which it happens. */
export function scheduleOf({ guns, steps }: Story): { happenings: Happening[]; endsAtMs: number } {
  const spans = Object.values(guns).flatMap((gun) => gun.readings ?? []);
  const lastS = [
    ...spans.map(({ from, to }) => from + Math.floor((toMs(to) - toMs(from)) / 1000)),
    ...steps.map((step) => step.at),
  ].reduce((a, b) => Math.max(a, b), 0);
  const endsAtS = lastS + EPILOGUE_S;

  const readings: Happening[] = [];
  for (const [gun, script] of Object.entries(guns)) {
    for (const { from, to, ...measures } of script.readings ?? [
      { from: 0, to: endsAtS, ...IDLE },
    ]) {
      for (let atMs = toMs(from); atMs <= toMs(to); atMs += 1000) {
        readings.push({ atMs, gun, measures });
      }
    }
  }

  const early = [
    ...steps.filter(leadsItsInstant),
    ...steps.filter((step) => step.do === "start" || step.do === "resume"),
  ];
  const late = steps.filter((step) => !early.includes(step));
  const timed = (step: Step): Happening => ({ atMs: toMs(step.at), step });
  // The sort is stable, so this order holds within an instant.
  const happenings = [...early.map(timed), ...readings, ...late.map(timed)];
  return { happenings: happenings.sort((a, b) => a.atMs - b.atMs), endsAtMs: toMs(endsAtS) };
}
