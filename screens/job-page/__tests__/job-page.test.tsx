import { parse } from "papaparse";
import { expect, it } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { type App, renderApp } from "@/test-support/app/render-app";
import { STEADY } from "@/test-support/app/runs";

const MARKUP = `<img src=x> & "O'Neil"`;
const SHOP = {
  now: "2027-01-11T08:00:00Z",
  holdClock: true,
  guns: ["A1", "A2"].map((name) => ({ name, steady: STEADY })),
  groups: [{ name: "Booth 1" }],
  prices: { powderPerKg: 10, airPerM3: 0, energyPerKWh: 0 },
};

/** Gates: a €2 colour change and two €10 racks of two orders. Doors: one €4 rack. */
async function workedShop() {
  const app = await renderApp(SHOP);
  const record = (seconds, job, edit) =>
    app.rig.recordRun({ seconds, job, edit, group: "Booth 1" });
  const weighIn = { ...BLANK_WEIGH_IN, parts: 10, areaM2: 0.5, densityGcm3: 1.5, depositedKg: 0.6 };
  await record(50, "Gates", { colourChange: true });
  await record(250, "Gates", { weighIn, orderNumber: "A-1" });
  await record(250, "Gates", {
    weighIn: { ...weighIn, rejects: 4 },
    orderNumber: "A-2",
    lot: "L7",
    operator: MARKUP,
    note: "Pinholes",
  });
  await record(100, "Doors", {});
  const { jobs } = app.rig.workspace();
  await jobs.save({ ...jobs.named("Gates"), customer: "Acme" });
  await app.tab("History");
  return app;
}

async function openGates(app: App) {
  await app.press("Jobs");
  await app.press(/^Gates/);
}

async function shared(app: App, button: string | RegExp) {
  app.files.removeAll();
  await app.press(button);
  await expect.poll(() => app.files.kept[0]?.shared).toBe(true);
  return app.files.kept[0].chunks.join("");
}

const pageOf = (html: string) => new DOMParser().parseFromString(html, "text/html").body;

it("adds up a job, with its colour change apart", async () => {
  const app = await workedShop();
  await openGates(app);
  await app.seeIn("job-cost", /€22\.00.*2\.20\skg.*racks\s*2/is);
  await app.seeIn("job-parts", /16.*€1\.25.*€2\.00.*60\.0\s?%/s);
  await app.seeIn("job-colour-changes", /count\s*1.*51\ss.*0\.20\skg.*€2\.00/is);
  await app.find("button", /^Rack\s1/);
  expect(app.names("button", / kg/).map((name) => name.split(" · ")[0].replace(/\s/, " "))).toEqual(
    [
      "Order A-2 €10.00 1 run",
      "Order A-1 €10.00 1 run",
      "No order number €2.00 1 run",
      "Rack 2",
      "Rack 1",
      "Colour change",
    ],
  );
});

it("shares a record of the latest order, with users' text as text and no price or note", async () => {
  const app = await workedShop();
  await openGates(app);
  await app.press("Process record");
  await app.see("1 rack");
  const page = pageOf(await shared(app, "Share as PDF"));
  expect(app.files.kept[0].name).toMatch(/^coating-record-2027-01-11-\d+\.pdf$/);
  expect(page.textContent).toMatch(
    /Gates.*Acme.*Rack\s2.*A-2.*L7.*80\sµm, from the weight.*A1.*70.*0\.060.*120/s,
  );
  expect(page.textContent).toContain(MARKUP);
  expect(page.querySelector("img")).toBeNull();
  expect(page.textContent).not.toMatch(/€|Pinholes|Rack\s1|Mended|Demo/);

  await app.select("Order", "All orders");
  await app.see("2 racks");
  expect(pageOf(await shared(app, "Share as PDF")).textContent).toMatch(
    /A-1, A-2.*Rack\s1.*Rack\s2/s,
  );
});

it("records a run's change of setpoints and its gap, and says that it was mended", async () => {
  const app = await renderApp(SHOP);
  const { recorder } = app.rig.workspace();
  const { runId } = recorder.start({ serials: ["RIG-1", "RIG-2"], job: "Gates" });
  await app.rig.play(10_000);
  await app.gun("A1").changeAtGun({ kV: 55 });
  await app.gun("A2").set({ silent: true });
  await app.rig.play(20_000);
  await recorder.stop(runId);
  await app.rig.sql("UPDATE run SET mended = 1");
  await app.tab("History");
  await app.press(/^Gates/);
  const { textContent } = pageOf(await shared(app, /^Process record/));
  expect(textContent).toMatch(/Mended.*not recorded.*Gun · Rack\s1.*A1.*55\skV.*A2.*No data/s);
  expect(textContent).not.toContain("last rate");
});

it("quotes a job and a new part, and shares what it shows", async () => {
  const app = await workedShop();
  await openGates(app);
  await app.press("Quote this job");
  await app.type("Good parts to deliver", "160");
  await app.seeIn("quote-card", /20\.00\skg.*€200\.00/s);
  await app.seeIn("quote-card", /1 colour change.*€2\.00.*€202\.00/is);
  expect(pageOf(await shared(app, "Share")).textContent).toMatch(
    /Gates.*Acme.*160.*€200\.00.*€202\.00/s,
  );

  await app.press("Back");
  await app.press("Back");
  await app.press("Quote a new part");
  await app.see("Fill in each figure to see the quote");
  await app.type("Area of one part", "0,25");
  await app.seeIn("quote-card", /5\.00\skg.*€50\.00/s);
});

it("searches History, sums what it finds, marks a note, and exports just that", async () => {
  const app = await workedShop();
  await app.seeIn("listed-totals", /4\sruns.*€26\.00/);
  await app.type("Search", "ACME pinh");
  await app.seeIn("listed-totals", /1\srun.*€10\.00/);
  await app.find("button", /Rack\s2.*Note: Pinholes/);
  await app.press("Export");
  await app.choose("Runs");
  await app.see("1 row, one for each run");
  await app.press(/^Remove the filter/);
  await app.select("Job", "Gates");
  await app.see("3 rows, one for each run");
  const { data } = parse(await shared(app, "Export and share"), {
    header: true,
    skipEmptyLines: true,
  });
  expect(
    data.map((row) => [row.customer, row.rack_number, row.colour_change, row.total_cost]),
  ).toEqual([
    ["Acme", "", "1", "2"],
    ["Acme", "1", "0", "10"],
    ["Acme", "2", "0", "10"],
  ]);
});

it("shows a filtered gun's own share", async () => {
  const app = await workedShop();
  await app.press("Filter");
  await app.select("Device", "A2");
  await app.press("Done");
  await app.seeIn("listed-totals", /A2’s share.*1\.30\skg.*€13\.00/);
  await app.find("button", /^Doors.*A2’s share.*0\.20\skg.*€2\.00/);
});

it("marks the demo's record as such, on the page and in its name", async () => {
  const app = await renderApp({ preferences: { demoMode: true }, holdClock: true });
  await app.tab("History");
  await app.press(/Rack\s\d.* kg/);
  expect(pageOf(await shared(app, /^Process record/)).textContent).toContain("Demo: these figures");
  expect(app.files.kept[0].name).toMatch(/^coating-demo-record-/);
});
