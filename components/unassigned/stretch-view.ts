import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { Stretch } from "@/domain/held/unassigned";

type StretchView = { time: string; detail: string; powder: string };

export function stretchView(
  { group, serials, startedAt, endedAt, powderKg }: Stretch,
  nameOf: (serial: string) => string,
  wording: Wording,
): StretchView {
  const { format } = wording;
  const guns = serials.map((serial) => ({ gun: { name: nameOf(serial) } }));
  return {
    time: format.timeRange(startedAt, endedAt),
    detail: dotted(group?.name, gunNames(guns, wording), format.duration(endedAt - startedAt)),
    powder: format.amount("mass", powderKg),
  };
}
