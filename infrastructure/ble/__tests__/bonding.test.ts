import { describe, expect, it } from "vitest";
import { launchPhoneApp, PLATFORMS } from "@/test-support/ble/fake-phone";
import { observed } from "@/test-support/gun-bench";

describe.each(PLATFORMS)("on %s", (os) => {
  /** A needs no bond and is live; the user has just tapped Pair for B. */
  async function pairing(bond, prepare = () => {}) {
    const app = await launchPhoneApp({ os, guns: ["A", "B"], known: ["A"], bonds: { B: bond } });
    await app.clock.play(5000);
    prepare(app);
    const outcome = observed(app.fleet.pair(app.booth.gun("B").bleId, "B"));
    await app.clock.play(1000);
    return { ...app, outcome };
  }

  it("pairing outwaits a prompt that hides the app, and a reconnection raises none", async () => {
    const { clock, booth, native, outcome, linkOf, setHidden } = await pairing("asks");
    setHidden(true);
    await clock.play(25_000);
    native.answerPrompt("B", true);
    setHidden(false);
    await clock.play(5000);
    expect([outcome.value.status, linkOf("B")]).toEqual(["paired", "live"]);
    booth.gun("B").dropLink();
    await clock.play(3000);
    expect([linkOf("B"), native.log.prompts]).toEqual(["live", 1]);
  });

  it("a recording gun that drops does not wait for the prompt", async () => {
    const record = ({ recorder }) => recorder.start({ serials: ["A"] });
    const { clock, booth, native, outcome, linkOf } = await pairing("asks", record);
    booth.gun("A").dropLink();
    await clock.play(5000);
    expect([linkOf("A"), outcome.value]).toEqual(["live", undefined]);
    native.answerPrompt("B", true);
    await clock.play(2000);
    expect(linkOf("B")).toBe("live");
  });

  it.each([
    ["declined", ({ native }) => native.answerPrompt("B", false)],
    ["never answered", ({ clock }) => clock.play(30_000)],
  ])("a prompt that is %s ends the pairing, and is not raised again", async (_, react) => {
    const app = await pairing("asks");
    await react(app);
    await app.clock.play(1000);
    expect([app.outcome.value, app.native.log.prompts, app.native.links()]).toEqual([
      { status: "bondRefused" },
      1,
      1,
    ]);
  });

  it("pairing names a bond that the gun has lost", async () => {
    expect((await pairing("lost")).outcome.value).toEqual({ status: "bondLost" });
  });

  it("pairing with Bluetooth off blames the radio at once", async () => {
    const { outcome } = await pairing(undefined, ({ native }) => native.setState("PoweredOff"));
    expect(outcome.value).toEqual({ status: "noRadio" });
  });

  it("a known gun that now wants a bond keeps its link while the prompt hides the app", async () => {
    const app = await launchPhoneApp({ os, guns: ["A"], bonds: { A: "asks" } });
    await app.clock.play(1000);
    app.setHidden(true);
    await app.clock.play(20_000);
    app.setHidden(false);
    app.native.answerPrompt("A", true);
    await app.clock.play(2000);
    expect([app.linkOf("A"), app.native.log.prompts]).toEqual(["live", 1]);
  });

  it.each([
    ["asks", "bondRefused"],
    ["lost", "bondLost"],
  ])("a known gun whose bond %s is named, and left alone until a retry", async (bond, fault) => {
    const app = await launchPhoneApp({ os, guns: ["A", "B"], bonds: { A: bond } });
    const { clock, fleet, native, phone, linkOf } = app;
    await clock.play(300_000);
    expect([fleet.unbonded.get(), linkOf("A"), linkOf("B"), native.log.dials.length]).toEqual([
      [{ serial: "A", fault }],
      "offline",
      "live",
      2,
    ]);
    phone.bonds.A = "held";
    fleet.retryBonds();
    await clock.play(3000);
    expect([fleet.unbonded.get(), linkOf("A")]).toEqual([[], "live"]);
  });

  it("one stray bond error does not cost a recording gun its link for good", async () => {
    const { clock, booth, phone, recorder, linkOf } = await launchPhoneApp({ os, guns: ["A"] });
    await clock.play(5000);
    recorder.start({ serials: ["A"] });
    phone.bonds.A = "lost";
    booth.gun("A").dropLink();
    await clock.play(150);
    phone.bonds.A = "held";
    await clock.play(5000);
    expect(linkOf("A")).toBe("live");
  });
});
