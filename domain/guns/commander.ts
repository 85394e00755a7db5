import type { TimeSource } from "@/core/clock";
import type { Cancel } from "@/core/signal";
import {
  type CommandInput,
  ECHO_WAIT_MS,
  NO_COMMAND,
  stepCommand,
} from "@/domain/guns/command-machine";
import type { CommandOutcome, Setpoints } from "@/domain/guns/gun";
import { type Command, type Echo, SEQUENCE_SPAN } from "@/domain/ports/gun-port";

type Commander = {
  send(change: Partial<Setpoints>): Promise<CommandOutcome>;
  /** False for an echo that a newer one has overtaken: its setpoints are out of date. */
  isLatest(echo: Echo): boolean;
  onEcho(echo: Echo): void;
  onLinkLost(): void;
};

type CommanderParts = {
  clock: TimeSource;
  write(command: Command): void;
  readBack(): void;
  showUnconfirmed(change: Partial<Setpoints> | null): void;
};

/** Runs one gun's command machine against the clock and the link. */
export function createCommander(parts: CommanderParts): Commander {
  const { clock } = parts;
  let state = NO_COMMAND;
  let sent = 0;
  let newestEchoed = 0;
  let answer: ((outcome: CommandOutcome) => void) | undefined;
  let stopWaiting: Cancel = () => {};

  /** Which of the commands sent an echo answers, although sequence numbers wrap round. */
  const ordinalOf = (echo: Echo): number =>
    sent - ((sent - echo.sequence + SEQUENCE_SPAN) % SEQUENCE_SPAN);

  function feed(input: CommandInput, nextAnswer = answer): void {
    const step = stepCommand(state, input);
    if (!step) return;
    stopWaiting();
    if (step.outcome) answer?.(step.outcome);
    answer = nextAnswer;
    state = step.next;
    if (state.phase !== "idle") {
      const sentAt = clock.elapsed();
      stopWaiting = clock.after(ECHO_WAIT_MS, () =>
        feed({ type: "timeout", waitedMs: clock.elapsed() - sentAt }),
      );
      parts.write(state.command);
    } else if (input.type === "timeout") {
      // The command may have landed with only its echo lost.
      parts.readBack();
    }
    parts.showUnconfirmed(state.phase === "idle" ? null : state.command.change);
  }

  return {
    send: (change) =>
      new Promise((resolve) => {
        sent += 1;
        feed({ type: "send", sequence: sent % SEQUENCE_SPAN, change }, resolve);
      }),
    isLatest: (echo) => ordinalOf(echo) >= newestEchoed,
    onEcho(echo) {
      newestEchoed = Math.max(newestEchoed, ordinalOf(echo));
      feed({ type: "echo", echo });
    },
    onLinkLost: () => feed({ type: "linkLost" }),
  };
}
