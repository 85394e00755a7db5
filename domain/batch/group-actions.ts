import type { BatchSenders } from "@/domain/batch/batch-sender";
import { runsOfGroup } from "@/domain/batch/group-runs";
import type { BoothSetup } from "@/domain/catalogue/entries";
import type { Presets } from "@/domain/catalogue/presets";
import type { Fleet } from "@/domain/guns/fleet";
import { type GunState, hasLink, type Setpoints } from "@/domain/guns/gun";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { Recorder } from "@/domain/recording/recorder";
import { Refusal } from "@/domain/refusal";

type SetupName = Pick<BoothSetup, "name" | "groupId"> & { id?: string };

export type GroupActions = {
  /** Takes its booth setups with it, and leaves its history. Refused while its run is open. */
  deleteGroup(groupId: string): Promise<void>;
  /** Stores what each connected member holds now. Overwriting keeps the values of absent guns. */
  saveSetup(setup: SetupName): Promise<BoothSetup>;
};

type Needs = Pick<Catalogues, "groups" | "setups"> & {
  fleet: Pick<Fleet, "gun">;
  recorder: Pick<Recorder, "openRuns" | "runOf">;
  presets: Pick<Presets, "prefer">;
  batches: BatchSenders;
};

/** Blank without a link, since the gun may have been turned to other values meanwhile. */
export function heldNow({ link, setpoints }: GunState): Setpoints | null {
  return hasLink(link) ? setpoints : null;
}

export function createGroupActions(needs: Needs): GroupActions {
  const { groups, setups, fleet } = needs;
  return {
    async deleteGroup(groupId) {
      const group = groups.find(groupId);
      if (group && runsOfGroup(group, needs.recorder.openRuns.get()).own) {
        throw new Refusal("openSession");
      }
      // Setups go first: without their group, nothing could reach them to delete them.
      for (const setup of setups.get()) {
        if (setup.groupId === groupId) await setups.remove(setup.id);
      }
      await groups.remove(groupId);
      needs.batches.of(groupId).dismiss();
    },

    async saveSetup({ id, name, groupId }) {
      const held = (groups.find(groupId)?.serials ?? []).flatMap((serial) => {
        const values = heldNow(fleet.gun(serial).state.get());
        return values ? [[serial, values] as const] : [];
      });
      const kept = id === undefined ? undefined : setups.find(id)?.setpoints;
      const setpoints = { ...kept, ...Object.fromEntries(held) };
      const saved = await setups.save({ id, name, groupId, setpoints });
      // Saving changes no gun, so a recording gun keeps the recipe that it is recorded with.
      const resting = held.map(([gunId]) => gunId).filter((gunId) => !needs.recorder.runOf(gunId));
      needs.presets.prefer(resting, saved.id);
      return saved;
    },
  };
}
