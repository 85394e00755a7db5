import { useState } from "react";
import { efficiencyHeadline, type HeadlineView } from "@/components/efficiency/headline-view";
import { type InputProps, textField, useForm } from "@/components/forms";
import { useWeighInDraft, type WeighInDraft } from "@/components/weigh-in/use-weigh-in-draft";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { NOTE_RULE } from "@/domain/input/text-rule";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDoubtQuestion } from "@/screens/hooks/use-doubt-question";

type SummaryForm = {
  draft: WeighInDraft;
  headline: HeadlineView;
  note: InputProps;
  dirty: boolean;
  busy: boolean;
  /** A save was tried, and a field is still refused. */
  blocked: boolean;
  /** Resolves to whether all that was typed is stored. It asks first about weights that cannot be true. */
  save(): Promise<boolean>;
};

/** What is typed on the summary. */
export function useSummaryForm(stored: RunRecord): SummaryForm {
  const wording = useWording();
  const { runs } = useWorkspace();
  const keepsDoubts = useDoubtQuestion();
  const { busy, attempt } = useAttempt();
  const [tried, setTried] = useState(false);
  const draft = useWeighInDraft(stored);
  const words = useForm({ note: textField(NOTE_RULE, stored.note) });
  const headline = efficiencyHeadline(draft.run, wording);
  const dirty = draft.dirty || words.dirty;

  async function store(): Promise<boolean> {
    const [weights, note] = [draft.form.submit(), words.submit()];
    setTried(!weights || !note);
    if (!weights || !note) return false;
    if (draft.dirty && !(await keepsDoubts(headline.problems))) return false;
    return attempt(() => runs.edit(stored.id, { ...draft.edit, ...note }));
  }

  return {
    draft,
    headline,
    note: words.field("note"),
    dirty,
    busy,
    blocked: tried && draft.form.refused.length + words.refused.length > 0,
    async save() {
      if (dirty && !(await store())) return false;
      // The fields follow storage again, so that they show what the weigh-in changes next.
      draft.form.reset();
      words.reset();
      return true;
    },
  };
}
