import { causeOf } from "@/core/errors";
import { createSignal, type Signal } from "@/core/signal";
import { UnusableDatabase } from "@/domain/ports/storage-errors";
import { isDamage } from "@/infrastructure/sqlite/connection/database";
import { DatabaseInUse } from "@/infrastructure/sqlite/connection/database-in-use";
import type { OnUpgrade } from "@/infrastructure/sqlite/migrations/migrate";

export type BootFailure = { cause: "damaged" | "newer" | "otherTab" | "unknown"; detail: string };

export type UpgradeProgress = Parameters<OnUpgrade>[0];

type BootState<Ready> =
  | { status: "opening"; upgrade?: UpgradeProgress }
  | { status: "ready"; app: Ready }
  | ({ status: "failed" } & BootFailure);

export type Boot<Ready> = { state: Signal<BootState<Ready>>; retry(): void };

function kindOf(error: unknown): BootFailure["cause"] {
  if (error instanceof UnusableDatabase) return error.reason;
  if (isDamage(error)) return "damaged";
  return error instanceof DatabaseInUse ? "otherTab" : "unknown";
}

/** Starts at once. Only a failed start can be tried again, so the app is never open twice. */
export function startBoot<Ready>(open: (onUpgrade: OnUpgrade) => Promise<Ready>): Boot<Ready> {
  const state = createSignal<BootState<Ready>>({ status: "opening" });

  function attempt(): void {
    state.set({ status: "opening" });
    open((upgrade) => state.set({ status: "opening", upgrade })).then(
      (app) => state.set({ status: "ready", app }),
      (error: unknown) => {
        state.set({ status: "failed", cause: kindOf(error), detail: causeOf(error) });
      },
    );
  }

  attempt();
  return {
    state,
    retry() {
      if (state.get().status === "failed") attempt();
    },
  };
}
