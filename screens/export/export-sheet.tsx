import { type ReactNode, useState } from "react";
import { ExportFields } from "@/components/export/export-fields";
import { countView, firstRequest } from "@/components/export/export-view";
import type { FilterChoices } from "@/components/history/filter-view";
import { useWording } from "@/components/wording";
import { useServices, useStoredQuery } from "@/composition/react";
import {
  ActionButton,
  AppText,
  Column,
  FieldError,
  ProgressMeter,
  Sheet,
  useToaster,
} from "@/design-system";
import type { HistoryFilter } from "@/domain/history/history-filter";
import { useExporting } from "@/screens/export/use-exporting";

type Props = { filter: HistoryFilter; choices: FilterChoices; onClose: () => void };

export function ExportSheet({ filter, choices, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const toast = useToaster();
  const [request, setRequest] = useState(() => firstRequest(filter, wording));
  const { progress, failure, start, cancel } = useExporting();
  const { content, format, dialect, ...scope } = request;
  // Samples come in without a notice, so each opening counts afresh.
  const [openedAt] = useState(useServices().clock.elapsed);
  const count = useStoredQuery(
    ["exportCount", scope, openedAt],
    ({ exports }) => exports.count(scope),
    { enabled: !progress },
  );
  const view = countView(request, count.data, wording);

  async function share(): Promise<void> {
    const outcome = await start(request, view.rows);
    if (outcome?.status === "shared") onClose();
    if (outcome?.status === "cancelled") toast(t("exporting.cancelled"));
    if (outcome?.status === "empty") toast(t("exporting.nothing"), "failed");
  }

  if (progress) {
    return (
      <Sheet
        open
        persistent
        onClose={cancel}
        title={t("exporting.title")}
        footer={<ActionButton variant="outline" label={t("exporting.cancel")} onPress={cancel} />}
      >
        <AppText variant="readout">{t("exporting.progress", progress)}</AppText>
        <ProgressMeter ratio={progress.rows / progress.of} label={t("exporting.progressLabel")} />
      </Sheet>
    );
  }

  const footer = count.isError ? (
    <>
      <FieldError message={t("exporting.uncounted", { cause: count.error.message })} />
      <ActionButton label={t("common.tryAgain")} onPress={() => count.refetch()} />
    </>
  ) : (
    <>
      {failure && <FieldError message={t("exporting.failed", { cause: failure })} />}
      <Column role="status" gap="none">
        <AppText variant="strong">{view.headline}</AppText>
        {view.notes.map((note) => (
          <AppText key={note} variant="caption" tone="muted">
            {note}
          </AppText>
        ))}
      </Column>
      <ActionButton
        icon="ios-share"
        label={t("exporting.share")}
        disabled={view.rows === 0}
        onPress={share}
      />
    </>
  );
  return (
    <Sheet
      open
      onClose={onClose}
      title={t("exporting.title")}
      closeLabel={t("common.close")}
      footer={footer}
    >
      <ExportFields
        request={request}
        choices={choices}
        onChange={(change) => setRequest({ ...request, ...change })}
      />
    </Sheet>
  );
}
