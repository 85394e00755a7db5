// Steps that read the same in jsdom and in Chromium.

/** 250 s of this is half a kilogram. */
export const STEADY = { kV: 70, mA: 0.06, powderGs: 2, airM3h: 4, powerW: 30 };

export const BOOTH_A = { guns: [{ name: "Booth A", steady: STEADY }], holdClock: true };

export async function startAtGun(app, gun = "Booth A") {
  await app.tap("button", new RegExp(`^${gun}`));
  await app.press("Start session");
}

/** Records from Live Control, and ends on the summary. */
export async function recordAtGun(app, seconds: number) {
  await startAtGun(app);
  await app.rig.fastForward((seconds + 1) * 1000);
  await app.press("Stop session");
  await app.see("application cost");
}

export async function openFromHistory(app, title: string) {
  await app.tab("History");
  await app.tap("button", new RegExp(title));
  await app.see("application cost");
}
