import { type ReactNode, useState } from "react";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import { CheckRow } from "@/design-system";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { RunRecord } from "@/domain/runs/run";
import { useGunNames, useGuns } from "@/screens/groups/use-members";

type NextRackGuns = { serials: string[]; rows: ReactNode };

/**
 * The guns of the next rack are this one's, unless the user says otherwise. Only the exceptions get
 * a row: a gun that is not reporting, to leave it out, and one that was left out, to bring it back.
 */
export function useNextRackGuns(
  run: RunRecord,
  memberIds: readonly string[],
  heldIds: readonly string[],
): NextRackGuns {
  const { t } = useWording();
  const nameOf = useGunNames();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const states = useGunStates(useGuns(memberIds), sameLinkAndSetpoints);
  const isInRun = (id: string): boolean => run.sessions.some((one) => one.gun.id === id);
  const serials = memberIds.filter((id) => ticks[id] ?? isInRun(id));
  const rows = memberIds.map((id, index) => {
    const silent = states[index]?.link !== "live";
    const asked = id in ticks || silent || !isInRun(id);
    if (!asked || (heldIds.includes(id) && !isInRun(id))) return null;
    const checked = serials.includes(id);
    return (
      <CheckRow
        key={id}
        label={t(isInRun(id) ? "groups.next.record" : "groups.next.join", { gun: nameOf(id) })}
        detail={silent ? t(checked ? "groups.next.silent" : "groups.next.leftOut") : undefined}
        checked={checked}
        disabled={checked && serials.length === 1}
        onChange={(ticked) => setTicks({ ...ticks, [id]: ticked })}
      />
    );
  });
  return { serials, rows };
}
