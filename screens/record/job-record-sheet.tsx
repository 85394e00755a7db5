import { type ReactNode, useState } from "react";
import { RangeFields } from "@/components/history/range-fields";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { causeOf } from "@/core/errors";
import { ActionButton, AppText, FieldError, SelectField, Sheet } from "@/design-system";
import { ALL_DATES } from "@/domain/history/history-filter";
import { readTotals } from "@/domain/history/run-totals";
import { RECORD_MAX_RACKS } from "@/domain/record/process-record";
import { useShareRecord } from "@/screens/record/use-share-record";

const ALL = "all";

/** A job may be ordered again and again, so its record starts from the latest order. */
export function JobRecordSheet({ jobId, onClose }: { jobId: string; onClose(): void }): ReactNode {
  const { t } = useWording();
  const { busy, share } = useShareRecord();
  const [range, setRange] = useState(ALL_DATES);
  const [chosen, setChosen] = useState("0");
  const orders = useStoredQuery(["orders", jobId], ({ history }) => history.orders(jobId)).data;
  const filter = { ...range, jobId, racksOnly: true, orderNumber: orders?.[Number(chosen)] };
  const sums = useStoredQuery(["totals", filter], ({ history }) => readTotals(history, filter), {
    enabled: orders !== undefined,
  });
  const count = sums.data?.runs ?? 0;
  const tooMany = count > RECORD_MAX_RACKS;
  const options = (orders ?? []).map((order, index) => ({
    value: String(index),
    label: order || t("record.noOrder"),
  }));

  const footer = (
    <>
      {sums.isError && <FieldError message={causeOf(sums.error)} />}
      {tooMany && <FieldError message={t("record.tooMany", { max: RECORD_MAX_RACKS })} />}
      {sums.data && <AppText variant="strong">{t("jobPage.racks", { count })}</AppText>}
      <ActionButton
        icon="picture-as-pdf"
        label={t("record.share")}
        busy={busy}
        disabled={count === 0 || tooMany}
        onPress={() => share(filter)}
      />
    </>
  );
  return (
    <Sheet
      open
      onClose={onClose}
      title={t("record.title")}
      closeLabel={t("common.close")}
      footer={footer}
    >
      <AppText tone="muted">{t("record.about")}</AppText>
      {options.length > 1 && (
        <SelectField
          label={t("record.order")}
          options={[...options, { value: ALL, label: t("record.allOrders") }]}
          value={chosen}
          doneLabel={t("common.done")}
          onChange={setChosen}
        />
      )}
      <RangeFields range={range} onChange={setRange} />
    </Sheet>
  );
}
