import { useState } from "react";
import { type InputProps, textField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import type { PairedGun } from "@/domain/guns/paired-gun";
import { nameRule } from "@/domain/input/text-rule";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";

type NameForm = {
  input: InputProps & { label: string };
  dirty: boolean;
  /** The name to save; or null, and the field says why. */
  submit(): string | null;
  /** Asks first if a name was typed. */
  close(): Promise<void>;
};

/** A gun's name in a sheet. No two guns share one, since a command to the wrong gun matters. */
export function useNameForm(gun: PairedGun | null, onClose: () => void): NameForm {
  const { t } = useWording();
  const mayDiscard = useDiscardQuestion();
  const [known] = useState(useWorkspace().pairedGuns.get);
  const taken = known.filter(({ id }) => id !== gun?.id).map(({ name }) => name);
  const form = useForm({ name: textField(nameRule(taken), gun?.name ?? "") });
  return {
    input: { ...form.field("name"), label: t("devices.name.label") },
    dirty: form.dirty,
    submit: () => form.submit()?.name ?? null,
    async close() {
      if (!form.dirty || (await mayDiscard())) onClose();
    },
  };
}
