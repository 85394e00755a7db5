import { numberField, textField } from "@/components/forms";
import type { FormField } from "@/components/forms/fields";
import { setpointsText } from "@/components/guns/setpoints-text";
import type { Wording } from "@/components/wording";
import type { Recipe } from "@/domain/catalogue/entries";
import type { PresetBook } from "@/domain/catalogue/presets";
import type { Setpoints } from "@/domain/guns/gun";
import { setpointRule } from "@/domain/input/field-rules";
import { nameRule } from "@/domain/input/text-rule";

/** A middling powder flow and the usual total air, so that kV and mA alone make a recipe that sprays. */
const USUAL_FLOWS = { powderFlowPct: 45, airFlowM3h: 4 };

type RecipeFields = { name: FormField<string> } & Record<
  keyof Setpoints,
  FormField<number | null, number>
>;

export function recipeFields(
  stored: Recipe | undefined,
  { recipes, setups }: PresetBook,
): RecipeFields {
  const start: Partial<Setpoints> = stored ?? USUAL_FLOWS;
  const setpoint = (field: keyof Setpoints): RecipeFields["kV"] =>
    numberField(setpointRule(field), start[field] ?? null);
  // A badge shows only the name, so a recipe may not share one with a booth setup.
  const taken = [...recipes, ...setups]
    .map(({ name }) => name)
    .filter((name) => name !== stored?.name);
  return {
    name: textField(nameRule(taken), stored?.name ?? ""),
    kV: setpoint("kV"),
    mA: setpoint("mA"),
    powderFlowPct: setpoint("powderFlowPct"),
    airFlowM3h: setpoint("airFlowM3h"),
  };
}

export function recipeLines(recipe: Recipe, wording: Wording): { charge: string; flows: string } {
  const { kV, mA, powderFlowPct, airFlowM3h } = recipe;
  return {
    charge: setpointsText({ kV, mA }, wording),
    flows: wording.t("recipes.row.flows", {
      powder: setpointsText({ powderFlowPct }, wording),
      air: setpointsText({ airFlowM3h }, wording),
    }),
  };
}
