import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { launchApp } from "@/e2e/support/app";
import { NAMES, SHOP } from "@/e2e/tour/shop";

/** A4 less its margins, in CSS pixels. */
const PRINTED_WIDTH = 697;
const GUNS = [
  "ReziprokatorpistoleLinksObenNordwand0001",
  "مسدس الطلاء العلوي الأيسر 02",
  '<b>&amp; "manual" touch-up, exit door 03',
  ...Array.from({ length: 13 }, (_, at) => `Reciprocator left upper, north wall ${at + 4}`),
];

it("prints a job's record of sixteen guns with long names within the page", async () => {
  const guns = GUNS.map((name) => ({ name, trigger: "on" }));
  const app = await launchApp({ ...SHOP, guns, groups: [{ name: NAMES.group }] });
  const edit = {
    weighIn: {
      ...BLANK_WEIGH_IN,
      parts: 24,
      rejects: 1,
      areaM2: 0.6,
      densityGcm3: 1.5,
      depositedKg: 1.7,
    },
    ...{ customer: "Harbour View Developments and Partners", orderNumber: "PO-2027-004711" },
    ...{ lot: "L-88213/7", operator: "Second shift, booth lead" },
  };
  const rack = { seconds: 90, group: NAMES.group, job: NAMES.job, powder: NAMES.powder, edit };
  await app.rig.recordRun(rack);
  const runId = await app.inPage((rig, job) => {
    const { recorder, pairedGuns } = rig.workspace();
    return recorder.start({ serials: pairedGuns.get().map(({ id }) => id), job }).runId;
  }, NAMES.job);
  await app.rig.play(15_000);
  await app.gun(GUNS[0]).changeAtGun({ kV: 55, powderFlowPct: 40 });
  await app.gun(GUNS[3]).set({ silent: true });
  await app.gun(GUNS[5]).set({ clogged: true });
  await app.rig.play(20_000);
  await app.gun(GUNS[3]).set({ silent: false });
  await app.rig.play(15_000);
  await app.inPage(
    async (rig, [id, labels]) => {
      await rig.workspace().recorder.stop(id);
      await rig.workspace().runs.edit(id, labels);
    },
    [runId, edit],
  );

  await app.tab("History");
  await app.press("Jobs");
  await app.press(new RegExp(`^${NAMES.job}`));
  await app.press("Process record");
  await app.see("2 racks");
  await app.press("Share as PDF");
  const html = await app.page.locator("iframe").getAttribute("srcdoc");

  const paper = await app.page.context().newPage();
  await paper.setViewportSize({ width: PRINTED_WIDTH, height: 1000 });
  await paper.setContent(html);
  await paper.pdf({ path: "e2e/output/process-record.pdf", preferCSSPageSize: true });
  const text = await paper.innerText("body");
  for (const name of GUNS) expect(text.split(name)).not.toHaveLength(1);
  expect(text).toMatch(/Rack\s2.*No data.*low flow.*60 → 55\skV/s);
  expect(await paper.evaluate(() => document.documentElement.scrollWidth)).toBe(PRINTED_WIDTH);
});
