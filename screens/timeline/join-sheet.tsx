import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import { failureText } from "@/components/wording/failure-text";
import { useStoredQuery } from "@/composition/react";
import { AppText, Segments, SelectField, Sheet } from "@/design-system";
import type { Neighbours } from "@/domain/mending/mender";
import type { RunRecord } from "@/domain/runs/run";
import { hasWeighIn } from "@/domain/runs/weigh-in";
import { MendSheet } from "@/screens/mending/mend-sheet";

type Side = keyof Neighbours;
type Props = { run: RunRecord; onMended(runs: readonly RunRecord[]): void; onClose(): void };

const SIDES: readonly Side[] = ["earlier", "later"];

/** Joins the run with the one before or after it, or says why there is none. */
export function JoinSheet({ run, ...sheet }: Props): ReactNode {
  const { t, format } = useWording();
  const offers = useStoredQuery(["offers", run.id], ({ mender }) => mender.offers(run.id));
  const [chosen, setChosen] = useState<Side>("earlier");
  const [weighInOf, setWeighInOf] = useState<Side>("earlier");
  if (offers.isPending) return null;

  const sides = SIDES.filter((side) => offers.data?.[side]);
  const side = sides.includes(chosen) ? chosen : sides[0];
  const other = side && offers.data?.[side];
  if (!other) {
    return (
      <Sheet
        open
        title={t("timeline.join.title")}
        closeLabel={t("common.close")}
        onClose={sheet.onClose}
      >
        <AppText>{offers.error ? failureText(offers.error, t) : t("timeline.join.none")}</AppText>
      </Sheet>
    );
  }

  const pair = side === "earlier" ? { earlier: other, later: run } : { earlier: run, later: other };
  // A weight before coating is kept either way, so it alone needs no choice.
  const weighed = SIDES.filter((one) => hasWeighIn({ ...pair[one].weighIn, beforeKg: null }));
  const kept = weighed.length > 1 ? weighInOf : weighed[0];
  return (
    <MendSheet
      {...sheet}
      title={t("timeline.join.title")}
      confirmLabel={t("timeline.join.open")}
      doneText={t("timeline.join.done")}
      workKey={["join", run.id, other.id, kept]}
      work={(mender) => mender.join(run.id, other.id, kept)}
    >
      {sides.length > 1 && (
        <Segments
          label={t("timeline.join.with")}
          options={sides.map((value) => ({ value, label: t(`timeline.join.${value}`) }))}
          value={side}
          onChange={setChosen}
        />
      )}
      {weighed.length > 1 && (
        <SelectField
          label={t("timeline.join.weighed")}
          hint={t("timeline.join.weighedHint")}
          doneLabel={t("common.done")}
          options={SIDES.map((value) => ({
            value,
            label: t(`timeline.join.weighInOf.${value}`, {
              time: format.instant("time", pair[value].startedAt),
            }),
          }))}
          value={weighInOf}
          onChange={setWeighInOf}
        />
      )}
    </MendSheet>
  );
}
