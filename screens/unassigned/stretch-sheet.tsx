import { type ReactNode, useState } from "react";
import { runLine } from "@/components/mending/mend-view";
import { runTitle } from "@/components/runs/run-title-view";
import { stretchView } from "@/components/unassigned/stretch-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useStoredQuery } from "@/composition/react";
import { Banner, ListRow, LoadingState, Sheet } from "@/design-system";
import type { Stretch } from "@/domain/held/unassigned";
import { isOpenSession, type RunRecord } from "@/domain/runs/run";
import { useGunNames } from "@/screens/groups/use-members";
import { MendSheet } from "@/screens/mending/mend-sheet";
import { useOpenRun } from "@/screens/recording/use-open-run";
import { ClaimSheet } from "@/screens/unassigned/claim-sheet";
import { DiscardSheet } from "@/screens/unassigned/discard-sheet";

type Props = { stretch: Stretch; place: string; onClose(): void };

type Choice = "claim" | "discard" | { side: "earlier" | "later"; run: RunRecord };

const waitsFor = (run: RunRecord, { serials, toAt }: Stretch): boolean =>
  run.streamAt < toAt &&
  run.sessions.some((one) => isOpenSession(one) && serials.includes(one.gun.id));

/** What can become of a stretch. Each choice shows its result before anything is stored. */
export function StretchSheet({ stretch, ...sheet }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const [choice, choose] = useState<Choice | null>(null);
  const { time, detail, powder } = stretchView(stretch, useGunNames(), wording);
  const open = useOpenRun(({ record }) => waitsFor(record, stretch));
  const { data: offers, isPending } = useStoredQuery(
    ["unassigned", "offers", stretch],
    ({ mender }) => mender.offersFor(stretch),
  );

  if (choice === "discard") return <DiscardSheet {...sheet} stretches={[stretch]} />;
  if (choice === "claim") {
    return <ClaimSheet {...sheet} stretch={stretch} earlier={offers?.earlier ?? null} />;
  }
  if (choice) {
    const { side, run } = choice;
    return (
      <MendSheet
        {...sheet}
        title={t(`unassigned.extend.${side}`)}
        confirmLabel={t("unassigned.extend.confirm")}
        doneText={t("unassigned.extend.done", { time, run: runTitle(run, wording) })}
        workKey={["extend", run.id, stretch]}
        work={(mender) => mender.extend(run.id, stretch)}
      />
    );
  }

  const joining = (["earlier", "later"] as const).map((side) => {
    const run = offers?.[side];
    if (!run) return null;
    const line = runLine(run, wording);
    return (
      <ListRow
        key={side}
        icon={side === "earlier" ? "arrow-back" : "arrow-forward"}
        title={t(`unassigned.extend.${side}`)}
        detail={dotted(line.title, line.detail)}
        onPress={() => choose({ side, run })}
      />
    );
  });

  function body(): ReactNode {
    if (open) {
      const run = runTitle(open.record, wording);
      return <Banner icon="pause-circle" title={t("unassigned.inOpenRun", { run })} />;
    }
    if (isPending) return <LoadingState label={t("unassigned.loading")} />;
    return (
      <>
        {offers?.isLastReading ? (
          <Banner
            icon="link-off"
            title={t("unassigned.lastReading.title")}
            message={t("unassigned.lastReading.body")}
          />
        ) : (
          <>
            <ListRow
              icon="add"
              title={t("unassigned.claim.action")}
              detail={t("unassigned.claim.detail")}
              onPress={() => choose("claim")}
            />
            {joining}
          </>
        )}
        <ListRow
          icon="delete-outline"
          tone="loss"
          title={t("unassigned.discard.action")}
          detail={t("unassigned.discard.detail")}
          onPress={() => choose("discard")}
        />
      </>
    );
  }

  return (
    <Sheet
      open
      eyebrow={detail}
      title={dotted(time, format.unbroken(powder))}
      closeLabel={t("common.close")}
      onClose={sheet.onClose}
    >
      {body()}
    </Sheet>
  );
}
