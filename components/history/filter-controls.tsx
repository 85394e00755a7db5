import { type ReactNode, useState } from "react";
import { type FilterChoices, filterTags, searchesInView } from "@/components/history/filter-view";
import { JobSelect } from "@/components/history/job-select";
import { RangeFields } from "@/components/history/range-fields";
import { SearchField } from "@/components/history/search-field";
import { useWording } from "@/components/wording";
import {
  ActionButton,
  CheckRow,
  Chip,
  type Choice,
  Panel,
  Row,
  SelectField,
  Sheet,
} from "@/design-system";
import { type HistoryFilter, isFiltered, NO_FILTER } from "@/domain/history/history-filter";

type Props = {
  filter: HistoryFilter;
  choices: FilterChoices;
  onChange: (filter: HistoryFilter) => void;
};

const ALL = "*";

function FilterFields({ filter, choices, onChange }: Props): ReactNode {
  const { t } = useWording();
  const select = (
    field: "serial" | "groupId",
    label: string,
    all: string,
    options: Choice<string>[],
  ): ReactNode => (
    <SelectField
      label={label}
      options={[{ value: ALL, label: all }, ...options]}
      value={filter[field] ?? ALL}
      placeholder={t("history.filter.unknown")}
      doneLabel={t("common.done")}
      onChange={(id) => onChange({ ...filter, [field]: id === ALL ? null : id })}
    />
  );
  return (
    <>
      <JobSelect
        jobs={choices.jobs}
        jobId={filter.jobId}
        onChange={(jobId) => onChange({ ...filter, jobId })}
      />
      {select("serial", t("history.filter.device"), t("history.filter.allDevices"), choices.guns)}
      {select("groupId", t("history.filter.group"), t("history.filter.allGroups"), choices.groups)}
      <RangeFields range={filter} onChange={(range) => onChange({ ...filter, ...range })} />
    </>
  );
}

/** Beside the list, in a wide window. */
export function FilterPanel(props: Props): ReactNode {
  const { t } = useWording();
  const { filter, onChange } = props;
  return (
    <Panel gap="m">
      <FilterFields {...props} />
      <CheckRow
        label={t("history.needsWeight")}
        checked={filter.needsWeight}
        onChange={(needsWeight) => onChange({ ...filter, needsWeight })}
      />
      {isFiltered(filter) && (
        <ActionButton
          compact
          variant="outline"
          label={t("history.filter.clear")}
          onPress={() => onChange(NO_FILTER)}
        />
      )}
    </Panel>
  );
}

/** Above the list: the search, what is set, and a sheet to set more. */
export function FilterBar(props: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { filter, choices, onChange } = props;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const search = (
    <SearchField
      search={filter.search}
      onChange={(text) => onChange({ ...filter, search: text })}
    />
  );
  return (
    <>
      {searchesInView(choices) && search}
      <Row wrap gap="s">
        <Chip icon="filter-list" label={t("history.filter.open")} onPress={() => setOpen(true)} />
        <Chip
          label={t("history.needsWeight")}
          selected={filter.needsWeight}
          onPress={() => onChange({ ...filter, needsWeight: !filter.needsWeight })}
        />
        {filterTags(filter, choices, wording).map(({ key, label, without }) => (
          <Chip
            key={key}
            icon="close"
            label={label}
            accessibilityLabel={t("history.filter.remove", { name: label })}
            onPress={() => onChange(without)}
          />
        ))}
        <Sheet
          open={open}
          onClose={close}
          title={t("history.filter.title")}
          closeLabel={t("common.close")}
          footer={<ActionButton label={t("common.done")} onPress={close} />}
        >
          {!searchesInView(choices) && search}
          <FilterFields {...props} />
        </Sheet>
      </Row>
    </>
  );
}
