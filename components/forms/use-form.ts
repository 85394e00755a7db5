import { useState } from "react";
import type { FormField, Keypad } from "@/components/forms/fields";
import { useWording, type Wording } from "@/components/wording";
import type { Verdict } from "@/domain/input/parse-number";

type Fields = Record<string, FormField<unknown>>;

export type LiveValues<F extends Fields> = { [Name in keyof F]: F[Name]["stored"] };
export type ValidValues<F extends Fields> = {
  [Name in keyof F]: Extract<ReturnType<F[Name]["read"]>, { ok: true }>["value"];
};

/** Ready to spread on the design system's field. */
export type InputProps = {
  value: string;
  onChangeText(text: string): void;
  error: string | undefined;
  unit: string | undefined;
  keypad: Keypad;
};

export type Form<F extends Fields> = {
  field(name: keyof F & string): InputProps;
  /** Why typed text counts as blank, as a quiet hint for a form whose result follows the typing. */
  advice(name: keyof F & string): string | undefined;
  /** Types a stored value into a field, as a suggestion or a stepper does. */
  fill<Name extends keyof F & string>(name: Name, value: F[Name]["stored"]): void;
  /** Metric, and following the typing. A refused text counts as blank. */
  values: LiveValues<F>;
  /** The fields whose text is refused, whether or not that shows yet. */
  refused: readonly (keyof F & string)[];
  /** Something typed differs from what is stored. */
  dirty: boolean;
  /** The values to save; or null, and from then on refusals show. */
  submit(): ValidValues<F> | null;
  /** Drops the typing and the refusals, so that the fields show what is stored. */
  reset(): void;
};

/** Text means something only in the units that were shown while it was typed. */
type Typed = { text: string; wording: Wording };

/** One object, so that resetting an untouched form draws nothing again. */
const NOTHING_TYPED: Record<string, Typed> = {};

type Entry = { text: string; verdict: Verdict<unknown, string>; changed: boolean };

function entryOf(field: FormField<unknown>, typed: Typed | undefined, wording: Wording): Entry {
  if (!typed || typed.text === field.show(field.stored, typed.wording)) {
    const text = field.show(field.stored, wording);
    return { text, verdict: field.check(field.stored, wording), changed: false };
  }
  const verdict = field.read(typed.text, typed.wording);
  const unitChanged = field.unit(typed.wording) !== field.unit(wording);
  return {
    text: unitChanged && verdict.ok ? field.show(verdict.value, wording) : typed.text,
    verdict,
    changed: !verdict.ok || verdict.value !== field.stored,
  };
}

/**
 * Declare the fields afresh on each render. Only typed text is state: an untouched field follows
 * its stored value and submits it exactly, and a touched one is never rewritten.
 */
export function useForm<F extends Fields>(fields: F): Form<F> {
  const wording = useWording();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [attempted, setAttempted] = useState(false);

  const inputs = Object.entries(fields).map(([name, field]) => ({
    name,
    field,
    ...entryOf(field, typed[name], wording),
  }));
  const values = Object.fromEntries(
    inputs.map(({ name, field, verdict }) => [name, verdict.ok ? verdict.value : field.blank]),
  );
  const refused = inputs.filter(({ verdict }) => !verdict.ok).map(({ name }) => name);

  function inputNamed(name: string): (typeof inputs)[number] {
    const input = inputs.find((one) => one.name === name);
    if (!input) throw new Error(`The form has no field "${name}"`);
    return input;
  }

  const type = (name: string, text: string): void =>
    setTyped((all) => ({ ...all, [name]: { text, wording } }));

  return {
    field(name) {
      const input = inputNamed(name);
      return {
        value: input.text,
        onChangeText: (text) => type(name, text),
        error: attempted && !input.verdict.ok ? input.verdict.refusal : undefined,
        unit: input.field.unit(wording),
        keypad: input.field.keypad,
      };
    },
    advice(name) {
      const { changed, verdict } = inputNamed(name);
      return changed && !verdict.ok ? verdict.refusal : undefined;
    },
    fill: (name, value) => type(name, inputNamed(name).field.show(value, wording)),
    values: values as LiveValues<F>,
    refused,
    dirty: inputs.some(({ changed }) => changed),
    submit() {
      if (refused.length === 0) return values as ValidValues<F>;
      setAttempted(true);
      return null;
    },
    reset() {
      setTyped(NOTHING_TYPED);
      setAttempted(false);
    },
  };
}
