import type { CommandOutcome, Setpoints } from "@/domain/guns/gun";
import { holdsAllOf } from "@/domain/guns/setpoint-rules";
import type { Command, Echo } from "@/domain/ports/gun-port";

export const ECHO_WAIT_MS = 2000;

type CommandState = { phase: "idle" } | { phase: "firstTry" | "retry"; command: Command };

export type CommandInput =
  | { type: "send"; sequence: number; change: Partial<Setpoints> }
  | { type: "echo"; echo: Echo }
  | { type: "timeout"; waitedMs: number }
  | { type: "linkLost" };

/** `outcome` ends the command that was in flight; a next state that is not idle is written out. */
type CommandStep = { next: CommandState; outcome?: CommandOutcome };

export const NO_COMMAND: CommandState = { phase: "idle" };

const endWith = (outcome: CommandOutcome): CommandStep => ({ next: NO_COMMAND, outcome });

/** Null when the input changes nothing. */
export function stepCommand(state: CommandState, input: CommandInput): CommandStep | null {
  if (input.type === "send") {
    const older = state.phase === "idle" ? null : state.command;
    const command = { sequence: input.sequence, change: { ...older?.change, ...input.change } };
    return {
      next: { phase: "firstTry", command },
      outcome: older ? { status: "replaced" } : undefined,
    };
  }
  if (state.phase === "idle") return null;

  switch (input.type) {
    case "echo": {
      const { sequence, accepted, setpoints } = input.echo;
      if (sequence !== state.command.sequence) return null;
      return accepted && holdsAllOf(setpoints, state.command.change)
        ? endWith({ status: "applied", setpoints })
        : endWith({ status: "notApplied", reason: "refusedByGun" });
    }
    case "timeout":
      // A timer that slept in the background must not change a gun long after the tap.
      return state.phase === "firstTry" && input.waitedMs < 2 * ECHO_WAIT_MS
        ? { next: { phase: "retry", command: state.command } }
        : endWith({ status: "notApplied", reason: "noEcho" });
    case "linkLost":
      return endWith({ status: "notApplied", reason: "notConnected" });
  }
}
