import { gunNames } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { Stretch } from "@/domain/held/unassigned";

type StretchView = { time: string; detail: string; powder: string };

type NameOf = (serial: string) => string;

export const namesOf = (serials: readonly string[], nameOf: NameOf, wording: Wording): string =>
  gunNames(
    serials.map((serial) => ({ gun: { name: nameOf(serial) } })),
    wording,
  );

export function stretchView(
  { group, serials, startedAt, endedAt, powderKg }: Stretch,
  nameOf: NameOf,
  wording: Wording,
): StretchView {
  const { format } = wording;
  return {
    time: format.timeRange(startedAt, endedAt),
    detail: dotted(
      group?.name,
      namesOf(serials, nameOf, wording),
      format.duration(endedAt - startedAt),
    ),
    powder: format.amount("mass", powderKg),
  };
}
