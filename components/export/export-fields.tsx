import type { ReactNode } from "react";
import { carriedFilters, withGunToggled } from "@/components/export/export-view";
import type { FilterChoices } from "@/components/history/filter-view";
import { JobSelect } from "@/components/history/job-select";
import { RangeFields } from "@/components/history/range-fields";
import { useWording } from "@/components/wording";
import { AppText, Chip, Column, Row, Segments, SelectField } from "@/design-system";
import { EXPORT_CONTENTS, type ExportRequest } from "@/domain/export/export-request";

type Props = {
  request: ExportRequest;
  choices: FilterChoices;
  onChange: (change: Partial<ExportRequest>) => void;
};

export function ExportFields({ request, choices, onChange }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const carried = carriedFilters(request, choices.groups, wording);
  return (
    <>
      <Segments
        label={t("exporting.content.label")}
        options={EXPORT_CONTENTS.map((value) => ({
          value,
          label: t(`exporting.content.${value}`),
        }))}
        value={request.content}
        onChange={(content) => onChange({ content })}
      />
      <Segments
        label={t("exporting.format.label")}
        options={(["csv", "json"] as const).map((value) => ({
          value,
          label: t(`exporting.format.${value}`),
        }))}
        value={request.format}
        onChange={(format) => onChange({ format })}
      />
      <AppText variant="caption" tone="muted">
        {t("exporting.metric")}
      </AppText>
      {carried.length > 0 && (
        <Row wrap gap="s">
          {carried.map(({ label, cleared }) => (
            <Chip
              key={label}
              icon="close"
              label={label}
              accessibilityLabel={t("history.filter.remove", { name: label })}
              onPress={() => onChange(cleared)}
            />
          ))}
        </Row>
      )}
      <JobSelect
        jobs={choices.jobs}
        jobId={request.jobId ?? null}
        onChange={(jobId) => onChange({ jobId })}
      />
      <RangeFields range={request} onChange={onChange} />
      <Column gap="xs">
        <AppText variant="monoLabel" tone="muted">
          {t("exporting.devices")}
        </AppText>
        <Row wrap gap="s">
          <Chip
            label={t("exporting.allDevices")}
            selected={request.serials === null}
            onPress={() => onChange({ serials: null })}
          />
          {choices.guns.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={request.serials?.includes(value) ?? false}
              onPress={() => onChange({ serials: withGunToggled(request.serials, value) })}
            />
          ))}
        </Row>
      </Column>
      {request.format === "csv" && (
        <SelectField
          label={t("exporting.dialect.label")}
          options={(["comma", "semicolon"] as const).map((value) => ({
            value,
            label: t(`exporting.dialect.${value}`),
          }))}
          value={request.dialect}
          doneLabel={t("common.done")}
          onChange={(dialect) => onChange({ dialect })}
        />
      )}
    </>
  );
}
