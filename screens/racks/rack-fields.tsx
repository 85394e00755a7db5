import type { ReactNode } from "react";
import { NO_POWDER, powderChoices, suggestedJobs } from "@/components/racks/rack-plan-view";
import type { RackDraft } from "@/components/racks/use-rack-draft";
import { useWording } from "@/components/wording";
import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { Chip, Row, SelectField, TextField } from "@/design-system";
import type { NamedRef } from "@/domain/catalogue/entries";

const RECENT_JOBS = 30;

type Props = {
  draft: RackDraft;
  /** For a run that has started, whose weights belong to its weigh-in. */
  withoutWeight?: boolean;
  /** A run's own powder, offered even if it has since left the list. */
  ownPowder?: NamedRef | null;
};

/** The job with recent names, the powder, and the weight before. */
export function RackFields({ draft, withoutWeight, ownPowder }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const listed = useSignal(useWorkspace().powders);
  const recent = useStoredQuery(["recentJobs", RECENT_JOBS], ({ runs }) =>
    runs.recentJobs(RECENT_JOBS),
  );
  const unlisted = ownPowder && !listed.some(({ id }) => id === ownPowder.id);
  const powders = unlisted ? [ownPowder, ...listed] : listed;
  const job = draft.form.field("job");
  const suggestions = suggestedJobs(recent.data ?? [], job.value);
  return (
    <>
      <TextField label={t("runs.plan.job")} placeholder={t("runs.plan.jobPlaceholder")} {...job} />
      {suggestions.length > 0 && (
        <Row wrap gap="s">
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="history"
              label={name}
              accessibilityLabel={t("runs.plan.useJob", { job: name })}
              onPress={() => draft.form.fill("job", name)}
            />
          ))}
        </Row>
      )}
      {powders.length > 0 && (
        <SelectField
          label={t("runs.plan.powder")}
          doneLabel={t("common.done")}
          options={powderChoices(powders, wording)}
          value={powders.find(({ id }) => id === draft.powderId)?.id ?? NO_POWDER}
          onChange={(value) => draft.choosePowder(value === NO_POWDER ? null : value)}
        />
      )}
      {!withoutWeight && (
        <TextField
          label={t("runs.plan.before")}
          hint={t("runs.plan.beforeHint")}
          {...draft.form.field("beforeKg")}
        />
      )}
    </>
  );
}
