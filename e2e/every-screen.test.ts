import { describe, expect, it } from "vitest";
import { launchApp } from "@/e2e/support/app";
import { gloved } from "@/e2e/support/double-tap/gloved";
import { faultsOn } from "@/e2e/support/layout/faults";
import { looker } from "@/e2e/support/layout/looker";
import { AREA_NAMES } from "@/e2e/tour/areas";
import { NAMES } from "@/e2e/tour/shop";
import { createGuide } from "@/e2e/tour/tour";
import { VIEWPORTS } from "@/test-support/app/viewports";

const FULL_TOUR = process.env.FULL_TOUR === "1";
const LARGE = 1.5;
const TOUR_MS = 600_000;

const EVERY_SETTING = Object.keys(VIEWPORTS).flatMap((viewport) =>
  ["light", "dark"].flatMap((colorScheme) =>
    [1, LARGE].map((fontScale) => ({ viewport, colorScheme, fontScale })),
  ),
);
const EXTREMES = [
  { viewport: "small", colorScheme: "light", fontScale: LARGE },
  { viewport: "tablet", colorScheme: "dark", fontScale: 1 },
];

for (const setting of FULL_TOUR ? EVERY_SETTING : EXTREMES) {
  const title = Object.values(setting).join("-");

  describe(`${title}:`, { timeout: TOUR_MS }, () => {
    it.each(AREA_NAMES)("draws %s", async (name) => {
      const { area } = await import(`./tour/areas/${name}.ts`);
      const app = await launchApp({ ...area.setup, ...setting });
      const { look, faults } = looker(app, FULL_TOUR ? `tour/${title}` : null);
      try {
        // Half of the walks tap twice, which reaches the screens that only a mishap brings up.
        const hand = setting.colorScheme === "dark" ? gloved(app, faults) : app;
        await area.walk(createGuide(hand, look));
      } finally {
        expect.soft(faults).toEqual([]);
      }
    });
  });
}

it("grows text with the font scale, up to each text's own limit", async () => {
  const app = await launchApp({ fontScale: 2 });
  const sizeOf = (role, name) =>
    app.page
      .getByRole(role, { name })
      .first()
      .evaluate((one) => getComputedStyle(one.lastElementChild ?? one).fontSize);
  expect(await sizeOf("heading", "Devices")).toBe(`${26 * 1.4}px`);
  expect(await sizeOf("button", "Try the demo")).toBe("32px");
});

it("finds each kind of fault when it is planted", async () => {
  const { page } = await launchApp();
  const plant = async (html: string) => {
    await page.evaluate((planted) => {
      document.body.innerHTML = `<div style="background: #fff; font: 16px Arial">${planted}</div>`;
    }, html);
    return (await faultsOn(page, [NAMES.job, NAMES.gun])).join("\n");
  };
  const short = "width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis";
  const big = "width: 48px; height: 48px; background: #fff";

  expect(
    await plant(`<p style="${short}">${NAMES.job}</p><button style="${big}">Go</button>`),
  ).toBe("");
  for (const [html, fault] of [
    [`<p style="${short}">Powder 1.25 kg</p>`, "cut off: Powder"],
    [`<p style="${short}">${NAMES.gun}</p>`, "cut off: Reciprocator"],
    ['<p style="margin-left: 380px">Beyond</p>', "cut off: Beyond"],
    ['<p style="height: 8px; overflow: hidden">Halved</p>', "cut off: Halved"],
    ['<p style="width: 30px; overflow-wrap: anywhere">Voltage</p>', "broken word: Voltage"],
    ['<div>One</div><div style="margin-top: -14px">Two</div>', "overlap: One / Two"],
    ['<p style="color: #777">Grey</p>', "contrast 4.5: Grey"],
    ['<p style="opacity: 0.4">Dim</p>', "contrast 2.8: Dim"],
    [
      '<i style="position: absolute; width: 20px; height: 20px; background: #333"></i><div>Level</div>',
      "contrast 1.7: Level",
    ],
    [`<div role="button" style="${big}">Overflowing</div>`, "outside its control"],
    ['<button style="width: 44px; height: 48px">Go</button>', "only 44 dp: Go"],
    [`<button style="${big}; margin-left: 360px">Go</button>`, "control cut off: Go"],
    [`<div tabindex="0" style="${big}">Go</div>`, "no role: Go"],
    [`<button style="${big}"></button>`, "button-name"],
    [`<input style="${big}" inputmode="decimal" value="1234567.89">`, "entry cut off"],
    [`<input style="${big}">`, "label: <input"],
    [
      '<div style="height: 90px; overflow: auto"><p style="height: 400px"></p></div>',
      "90 dp to scroll",
    ],
  ]) {
    expect(await plant(html)).toContain(fault);
  }
});
