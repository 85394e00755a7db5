import { type ReactNode, useState } from "react";
import { numberField, textField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { useServices, useStoredQuery, useWorkspace } from "@/composition/react";
import { ActionButton, Column, DateField, Sheet, SwitchRow, TextField } from "@/design-system";
import { WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { LABEL_RULE, nameRule } from "@/domain/input/text-rule";
import { JOB_FIGURES, type JobDetails } from "@/domain/jobs/job";
import { QUEUE_REACH_MS } from "@/domain/jobs/weighing-queue";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";
import { PowderField } from "@/screens/jobs/powder-field";
import { useJobs } from "@/screens/jobs/use-jobs";

const WORDS = ["name", "customer", "orderNumber"] as const;

type Props = {
  job: JobDetails;
  /** The job as it was saved; null once it is deleted. */
  onChanged?(job: JobDetails | null): void;
  onClose(): void;
};

/** A job's form. Mount it only while it is open. */
export function JobSheet({ job, onChanged, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { jobs } = useWorkspace();
  const known = useJobs();
  const mayDiscard = useDiscardQuestion();
  const { busy, attempt } = useAttempt();
  const { askAndDelete } = useDeletion();
  const { clock } = useServices();
  const last = useStoredQuery(["jobLastStart", job.id], async ({ racks }) => {
    const at = await racks.lastStartOf(job.id);
    return at === null ? "never" : clock.now() - at < QUEUE_REACH_MS ? "lately" : "longAgo";
  }).data;
  const [powderId, setPowderId] = useState(job.powderId);
  const [corrects, setCorrects] = useState<boolean>();
  const [fromMs, setFromMs] = useState<number | null>(null);
  const isTaken = (name: string): boolean => (known.named(name)?.id ?? job.id) !== job.id;
  const form = useForm({
    name: textField({ ...nameRule(), isTaken }, job.name),
    customer: textField(LABEL_RULE, job.customer),
    orderNumber: textField(LABEL_RULE, job.orderNumber),
    areaM2: numberField(WEIGH_IN_RULES.areaM2, job.areaM2),
    targetFilmUm: numberField(WEIGH_IN_RULES.targetFilmUm, job.targetFilmUm),
  });
  const newOrder = form.values.orderNumber !== job.orderNumber;
  const newFigures = JOB_FIGURES.some((figure) => form.values[figure] !== job[figure]);
  // An order number is usually the next order's, unless it is the first, given to work in hand.
  const correctRuns = corrects ?? (!newOrder || (job.orderNumber === "" && last === "lately"));

  function finish(changed: JobDetails | null): void {
    onChanged?.(changed);
    onClose();
  }

  async function save(): Promise<void> {
    const values = form.submit();
    if (!values) return;
    const saved = { ...values, id: job.id, powderId };
    const options = {
      correctRuns: correctRuns && (newOrder || newFigures),
      fromMs: newOrder ? fromMs : null,
    };
    if (await attempt(() => jobs.save(saved, options))) finish(saved);
  }

  async function erase(): Promise<void> {
    const question = {
      title: t("jobs.form.eraseTitle", { name: job.name }),
      message: t("jobs.form.eraseBody"),
    };
    if (await askAndDelete(question, () => jobs.remove(job.id))) finish(null);
  }

  async function close(): Promise<void> {
    if ((!form.dirty && powderId === job.powderId) || (await mayDiscard())) onClose();
  }

  const input = (name: Parameters<typeof form.field>[0]): ReactNode => (
    <TextField key={name} label={t(`jobs.form.${name}`)} {...form.field(name)} />
  );
  const correction = last !== "never" && (newOrder || newFigures) && (
    <SwitchRow label={t("jobs.form.correctRuns")} checked={correctRuns} onChange={setCorrects} />
  );
  return (
    <Sheet
      open
      title={t("jobs.form.title")}
      closeLabel={t("common.close")}
      onClose={close}
      footer={
        <Column gap="xs">
          {correction}
          <ActionButton label={t("common.save")} busy={busy} onPress={save} />
        </Column>
      }
    >
      {WORDS.map(input)}
      {correction && correctRuns && newOrder && (
        <DateField
          label={t("jobs.form.correctFrom")}
          value={fromMs}
          text={fromMs === null ? t("history.filter.anyDate") : format.instant("date", fromMs)}
          confirmLabel={t("common.done")}
          cancelLabel={t("common.cancel")}
          onChange={setFromMs}
        />
      )}
      <PowderField label={t("jobs.form.powder")} value={powderId} onChange={setPowderId} />
      {JOB_FIGURES.map(input)}
      {last === "never" && known.find(job.id) && (
        <ActionButton variant="danger" icon="delete" label={t("jobs.form.erase")} onPress={erase} />
      )}
    </Sheet>
  );
}
