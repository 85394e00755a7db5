import { type App, plainText } from "@/e2e/support/app";

/** 250 s of this is half a kilogram. */
export const STEADY = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4, powerW: 30 };

export const BOOTH_A = { guns: [{ name: "Booth A", steady: STEADY }], holdClock: true };

export async function startAtGun(app: App, gun = "Booth A") {
  await app.page
    .getByRole("button", { name: new RegExp(`^${gun}`) })
    .first()
    .click();
  await app.press("Start session");
}

/** Records from Live Control, and ends on the summary. */
export async function recordAtGun(app: App, seconds: number) {
  await startAtGun(app);
  await app.rig.fastForward((seconds + 1) * 1000);
  await app.press("Stop session");
  await app.see("application cost");
}

export async function openFromHistory(app: App, title: string) {
  await app.tab("History");
  await app.page
    .getByRole("button", { name: new RegExp(title) })
    .first()
    .click();
  await app.see("application cost");
}

export const storedRun = (app: App, runId = 1) =>
  app.inPage((rig, id) => rig.workspace().runs.get(id), runId);

export const textOf = (app: App, testId: string) => () =>
  plainText(app.page.getByTestId(testId).filter({ visible: true }).first());

export const alerts = async (app: App) =>
  (await app.rig.deviceCalls()).filter((call) => call === "haptics.alert").length;
