import { createQueue } from "@/core/queue";
import { FAVOURITES_MAX } from "@/domain/catalogue/entries";
import type { Catalogues } from "@/domain/ports/catalogue";
import type { Recorder } from "@/domain/recording/recorder";
import { Refusal } from "@/domain/refusal";

/** Both reject with a `Refusal` where the rules forbid them. */
export type GunActions = {
  setFavourite(serial: string, favourite: boolean): Promise<void>;
  /** Takes the gun out of its groups. Its history stays, and is found again by its serial. */
  forgetGun(serial: string): Promise<void>;
};

export function createGunActions(
  { pairedGuns, groups }: Catalogues,
  recorder: Pick<Recorder, "runOf" | "keepOut">,
): GunActions {
  const inTurn = createQueue();

  async function remove(serial: string): Promise<void> {
    for (const { id, serials } of groups.get()) {
      if (!serials.includes(serial)) continue;
      await groups.update(id, { serials: serials.filter((other) => other !== serial) });
    }
    await pairedGuns.remove(serial);
  }

  return {
    setFavourite: (serial, favourite) =>
      inTurn(async () => {
        const others = pairedGuns.get().filter((gun) => gun.favourite && gun.id !== serial);
        if (favourite && others.length >= FAVOURITES_MAX) throw new Refusal("favouritesFull");
        await pairedGuns.update(serial, { favourite });
      }),
    forgetGun: (serial) =>
      inTurn(async () => {
        if (recorder.runOf(serial)) throw new Refusal("openSession");
        // The gun stays linked until the disk has answered.
        const letIn = recorder.keepOut(serial);
        await remove(serial).finally(letIn);
      }),
  };
}
