import { loadWorkspace, type Workspace, type WorkspaceParts } from "@/composition/workspace";
import { createSimulatedBooth } from "@/infrastructure/simulator/booth";
import { blameFile } from "@/infrastructure/sqlite/backup/admit-file";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { withUpgraded } from "@/infrastructure/sqlite/files/with-database";
import { loadIdSource } from "@/infrastructure/sqlite/recording/recording-store";

type Parts = Pick<WorkspaceParts, "clock" | "files"> & { folder: DatabaseFolder; name: string };

/** Opens a file's real records just as a launch would, with no gun in reach. */
export function withIdleWorkspace<T>(
  { folder, name, clock, files }: Parts,
  work: (workspace: Workspace) => Promise<T>,
): Promise<T> {
  return withUpgraded(
    folder,
    name,
    () => {},
    async (database) => {
      const workspace = await loadWorkspace({
        key: name,
        clock,
        files,
        tables: { database, isDemo: 0 },
        nextId: await loadIdSource(database),
        radio: createSimulatedBooth({ clock, seed: 0 }).radio,
      });
      try {
        await workspace.recorder.flush();
        return await work(workspace);
      } finally {
        workspace.close();
      }
    },
  ).catch(blameFile);
}
