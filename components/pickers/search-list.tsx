import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import { AppText, TextField } from "@/design-system";
import { search } from "@/domain/input/search";
import { NAME_MAX_LENGTH } from "@/domain/input/text-rule";

/** A list no longer than this is taken in at a glance. */
export const SHORT_LIST = 6;
const SHOWN = 20;

type Props<Entry> = {
  entries: readonly Entry[];
  nameOf(entry: Entry): string;
  children(found: readonly Entry[]): ReactNode;
};

/** The first entries of a list, under a search field where it is long. */
export function SearchList<Entry extends object>({
  entries,
  nameOf,
  children,
}: Props<Entry>): ReactNode {
  const { t } = useWording();
  const [typed, setTyped] = useState("");
  if (entries.length <= SHORT_LIST) return children(entries);
  const found = search(entries, typed, nameOf, SHOWN + 1);
  const note = found.length === 0 ? "none" : found.length > SHOWN && "more";
  return (
    <>
      <TextField
        hideLabel
        label={t("jobs.search.label")}
        placeholder={t("jobs.search.label")}
        maxLength={NAME_MAX_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {children(found.slice(0, SHOWN))}
      {note && <AppText tone="muted">{t(`jobs.search.${note}`)}</AppText>}
    </>
  );
}
