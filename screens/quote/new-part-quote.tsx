import { type ReactNode, useState } from "react";
import { numberField, textField, useForm } from "@/components/forms";
import { newPartNotes } from "@/components/quote/basis-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { TextField } from "@/design-system";
import { pricesWithPowder } from "@/domain/costs/prices";
import { QUOTE_RULES } from "@/domain/input/field-rules";
import { LABEL_RULE } from "@/domain/input/text-rule";
import type { JobDetails } from "@/domain/jobs/job";
import { needsOfNewPart } from "@/domain/quote/quote";
import type { QuoteBasis } from "@/domain/quote/quote-basis";
import { roundHalfUp } from "@/domain/units/rounding";
import { PowderField } from "@/screens/jobs/powder-field";
import { QuotePage } from "@/screens/quote/quote-page";

const FIGURES = ["areaM2", "filmUm", "densityGcm3", "firstPassPct"] as const;
/** Typical of powder coatings, and shown in a field that can be changed. */
const USUAL = { filmUm: 80, densityGcm3: 1.5, parts: 100 };

/** From the part's area, film and powder. `like` fills them in from a job. */
export function NewPartQuote({ basis, like }: { basis: QuoteBasis; like?: JobDetails }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const workspace = useWorkspace();
  const powders = useSignal(workspace.powders);
  const [powderId, setPowderId] = useState(like?.powderId);
  const powder = powders.find(({ id }) => id === powderId);
  const prices = pricesWithPowder(useSignal(workspace.prices), powder);
  const shopPct = basis.racks.firstPassPct;
  const form = useForm({
    name: textField(LABEL_RULE, like?.name ?? ""),
    areaM2: numberField(QUOTE_RULES.areaM2, like?.areaM2 ?? null),
    filmUm: numberField(QUOTE_RULES.filmUm, like?.targetFilmUm ?? USUAL.filmUm),
    densityGcm3: numberField(QUOTE_RULES.densityGcm3, powder?.densityGcm3 ?? USUAL.densityGcm3),
    firstPassPct: numberField(QUOTE_RULES.firstPassPct, shopPct && roundHalfUp(shopPct, 1)),
  });
  const { name, areaM2, filmUm, densityGcm3, firstPassPct } = form.values;
  const part = areaM2 &&
    filmUm &&
    densityGcm3 &&
    firstPassPct && { areaM2, filmUm, densityGcm3, firstPassPct };

  function pickPowder(id: string | null): void {
    setPowderId(id);
    form.fill(
      "densityGcm3",
      powders.find((one) => one.id === id)?.densityGcm3 ?? USUAL.densityGcm3,
    );
  }

  return (
    <QuotePage
      title={name || t("quote.newPart")}
      basis={basis}
      needs={part ? needsOfNewPart(part, basis.racks, prices.recoveryPct) : null}
      prices={prices}
      firstParts={USUAL.parts}
      notes={newPartNotes(basis, wording)}
      facts={[
        [t("record.powder"), powder?.name ?? null],
        ...FIGURES.map(
          (one) =>
            [
              t(`quote.${one}`),
              wording.format.amount(QUOTE_RULES[one].kind, form.values[one]),
            ] as const,
        ),
      ]}
    >
      <TextField label={t("quote.name")} hint={form.advice("name")} {...form.field("name")} />
      <PowderField label={t("record.powder")} value={powder?.id ?? null} onChange={pickPowder} />
      {FIGURES.map((one) => (
        <TextField
          key={one}
          label={t(`quote.${one}`)}
          hint={form.advice(one)}
          {...form.field(one)}
        />
      ))}
    </QuotePage>
  );
}
