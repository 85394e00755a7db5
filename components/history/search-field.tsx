import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useWording } from "@/components/wording";
import { TextField } from "@/design-system";

const MAX_LENGTH = 100;
/** One Latin letter or digit is in nearly every run. */
const TOO_LITTLE = /^\s*\w?\s*$/;
const PAUSE_MS = 250;

type Props = { search: string | null; onChange(search: string | null): void };

/** It searches when the typing pauses, and follows a search that is set or cleared elsewhere. */
export function SearchField({ search, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [typed, setTyped] = useState(search ?? "");
  const [followed, setFollowed] = useState(search);
  const wanted = TOO_LITTLE.test(typed) ? null : typed.trim();
  if (search !== followed) {
    setFollowed(search);
    if (search !== wanted) setTyped(search ?? "");
  }
  const send = useEffectEvent(onChange);
  useEffect(() => {
    if (wanted === search) return;
    const timer = setTimeout(() => send(wanted), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted, search]);
  // Its sheet may be closed before the pause is over.
  const finish = useEffectEvent(() => wanted !== search && onChange(wanted));
  useEffect(() => () => void finish(), []);
  return (
    <TextField
      hideLabel
      label={t("history.search")}
      placeholder={t("history.searchHint")}
      maxLength={MAX_LENGTH}
      value={typed}
      onChangeText={setTyped}
      onSubmit={() => onChange(wanted)}
    />
  );
}
