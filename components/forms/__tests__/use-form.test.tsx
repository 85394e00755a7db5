// @vitest-environment jsdom
import { act, renderHook } from "@testing-library/react";
import { describe, expect, it } from "vitest";
import { numberField, textField, useForm } from "@/components/forms";
import { WordingProvider } from "@/components/wording";
import { PRICE_RULES, setpointRule, WEIGH_IN_RULES } from "@/domain/input/field-rules";
import { nameRule } from "@/domain/input/text-rule";

function openForm(fields, options = {}) {
  const wording = { locale: "en-GB", unitSystem: "metric", ...options };
  const { result, rerender } = renderHook(useForm, {
    initialProps: fields,
    wrapper: ({ children }) => <WordingProvider {...wording}>{children}</WordingProvider>,
  });
  return {
    now: () => result.current,
    rerender,
    type: (name, text) => act(() => result.current.field(name).onChangeText(text)),
    showIn(unitSystem) {
      wording.unitSystem = unitSystem;
      rerender(fields);
    },
    submit() {
      let values = null;
      act(() => {
        values = result.current.submit();
      });
      return values;
    },
  };
}

function refusalOf(field, text, options) {
  const form = openForm({ only: field }, options);
  form.type("only", text);
  form.submit();
  return form.now().field("only").error;
}

describe("a form", () => {
  it("shows no refusal before a first attempt, and drops it once corrected", () => {
    const form = openForm({ kV: numberField(setpointRule("kV"), 70) });
    form.type("kV", "120");
    expect(form.now().field("kV").error).toBeUndefined();
    expect(form.submit()).toBeNull();
    expect(form.now().field("kV")).toMatchObject({
      value: "120",
      error: "Enter 0 to 100\u00a0kV.",
    });
    form.type("kV", "80");
    expect(form.now().field("kV").error).toBeUndefined();
    expect(form.submit()).toEqual({ kV: 80 });
  });

  it("never rewrites typing while the stored value moves", () => {
    const form = openForm({ mA: numberField(setpointRule("mA"), 0.05) });
    ["0", "0.", "0.0", "0.08"].forEach((text, key) => {
      form.type("mA", text);
      form.rerender({ mA: numberField(setpointRule("mA"), [0.06, 0, 0.07, 0.09][key]) });
      expect(form.now().field("mA").value).toBe(text);
    });
    expect(form.now().values.mA).toBe(0.08);
  });

  it("submits an untouched imperial field exactly as stored", () => {
    const form = openForm(
      {
        powder: numberField(PRICE_RULES.powderPerKg, null, "USD"),
        air: numberField(PRICE_RULES.airPerM3, 0.025, "USD"),
      },
      { unitSystem: "imperial" },
    );
    expect(form.now().field("air")).toMatchObject({ value: "0.7079", unit: "$/1,000 ft³" });
    form.type("air", "0.707");
    form.type("air", "0.7079");
    expect(form.now().dirty).toBe(false);
    form.type("powder", "$4.50/lb");
    expect(form.now().dirty).toBe(true);
    expect(form.submit()).toEqual({ powder: expect.closeTo(9.92079, 9), air: 0.025 });
  });

  it("keeps the meaning of typed text when the units change under it", () => {
    const form = openForm({ kg: numberField(WEIGH_IN_RULES.depositedKg, null) });
    form.type("kg", "0.5");
    form.showIn("imperial");
    expect(form.now().field("kg")).toMatchObject({ value: "1.102", unit: "lb" });
    expect(form.submit()).toEqual({ kg: 0.5 });
  });

  it("shows a stored value so that its own locale reads it back", () => {
    const fields = { kg: numberField(WEIGH_IN_RULES.beforeKg, 1148.125) };
    expect(openForm(fields, { locale: "de-DE" }).now().field("kg").value).toBe("1148,125");
  });

  it("refuses a suggested name that is taken, even untouched", () => {
    const form = openForm({ name: textField(nameRule(["Gun 1"]), "Gun 1") });
    expect(form.submit()).toBeNull();
    expect(form.now().field("name").error).toBe("That name is already in use.");
  });
});

describe("a refusal", () => {
  const weight = numberField(WEIGH_IN_RULES.depositedKg, null);
  const price = numberField(PRICE_RULES.powderPerKg, null, "EUR");

  it.each([
    [weight, "1,250", "“1,250” could mean 1250 or 1.250. Type one of those."],
    [
      numberField(setpointRule("powderFlowPct"), null),
      "1,250",
      "“1,250” could be a decimal. For 1250, leave out the separator.",
    ],
    [weight, "abc", "That is not a number. Use digits, such as 0.1."],
    [weight, "3 m", "This field is in kg, not “m”."],
    [price, "$8", "This field is in €/kg, not “$”."],
    [price, "8,50 EUR per kg", undefined],
    [numberField(setpointRule("mA"), 0), "0.0155", "Use steps of 0.001\u00a0mA."],
    [
      numberField(setpointRule("kV", { maxKV: 80, maxMA: 0.2 }), 0),
      "90",
      "Enter 0 to 80\u00a0kV, this gun’s maximum.",
    ],
  ])("names its cause (%#)", (field, text, message) => {
    expect(refusalOf(field, text)).toBe(message);
  });

  it("says how to type a current that was meant in the other unit", () => {
    const current = numberField(setpointRule("mA"), 0);
    expect(refusalOf(current, "80")).toBe("Enter 0 to 0.2\u00a0mA. For 80\u00a0µA, type 0.08.");
    expect(refusalOf(current, "0.08", { currentUnit: "uA" })).toBe(
      "Use steps of 1\u00a0µA. For 0.08\u00a0mA, type 80.",
    );
  });

  it("states a range in the displayed unit, whose end is accepted", () => {
    const air = numberField(setpointRule("airFlowM3h"), 4);
    expect(refusalOf(air, "40", { unitSystem: "imperial" })).toBe("Enter 0 to 29.42\u00a0ft³/min.");
    expect(refusalOf(air, "29.42", { unitSystem: "imperial" })).toBeUndefined();
  });
});
