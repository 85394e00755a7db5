import { expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";
import { storedRun, textOf } from "@/e2e/support/runs";
import { BOOTH_A, STEADY, startAtGun } from "@/test-support/app/runs";

const PRICES = { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 };

it("offers Resume after a reload in mid-session, and continues the same session", async () => {
  const app = await launchApp({ ...BOOTH_A, prices: PRICES, now: "2027-01-11T12:18:30Z" });
  await startAtGun(app);
  await app.rig.fastForward(101_000);
  const before = await storedRun(app);

  await app.reload();
  await app.see("Recording stopped at 13:20");
  await app.shot("session-recovered");
  await app.press("Resume");
  await app.miss("Recording stopped at 13:20");
  await app.rig.fastForward(101_000);
  await app.press(/^Open Booth A/);
  await app.press("Stop session");
  await app.see("application cost");

  const { sessions } = await storedRun(app);
  expect(sessions).toMatchObject([{ id: before.sessions[0].id, state: "completed" }]);
  expect(sessions[0].samples).toBeGreaterThanOrEqual(200);
  expect(await storedRun(app, 2)).toBeNull();
  expect(await textOf(app, "cost-powder")()).toMatch(/0\.4[01] kg/);
});

it("keeps the bar to one row on a small phone, and leaves out the run on the board", async () => {
  const guns = ["A1", "A2", "M1", "M2"].map((name) => ({ name, steady: STEADY }));
  const groups = [{ name: "Booth 1", guns: ["A1", "A2"] }];
  const app = await launchApp({ viewport: "small", guns, groups, holdClock: true });
  await app.inPage((rig) => {
    const { recorder, groups } = rig.workspace();
    const [group] = groups.get();
    recorder.start({ serials: group.serials, group });
    recorder.start({ serials: ["RIG-3"] });
    recorder.start({ serials: ["RIG-4"] });
  });
  await app.rig.play(11_000);
  const bar = app.page.getByRole("region", { name: "Open runs" });
  await bar.getByText("0.040 kg").waitFor();
  expect((await bar.boundingBox()).height).toBeLessThan(80);

  await app.press(/^Open Booth 1/);
  await bar.getByText("M1").waitFor();
  await bar.getByText("+1").waitFor();
  await app.shot("session-bar-under-board");
  await app.press("Show all 3 open runs");
  await app.press(/^Open M2/);
  await app.page.getByRole("heading", { name: "M2" }).waitFor();
});
