import type { Services } from "@/composition/services";
import type { Workspace } from "@/composition/workspace";
import type { Cancel } from "@/core/signal";

/** Calls `attach` for the open workspace and each later one, undoing the one before. */
export function followWorkspace(
  services: Services,
  attach: (workspace: Workspace) => Cancel,
): void {
  let detach = attach(services.workspace.get());
  services.workspace.watch((workspace) => {
    detach();
    detach = attach(workspace);
  });
}
