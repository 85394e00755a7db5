import { parse } from "papaparse";
import { expect } from "vitest";
import { BLANK_WEIGH_IN } from "@/domain/runs/weigh-in";
import { createKeptFiles } from "@/test-support/kept-files";
import { createVirtualShop } from "@/test-support/virtual-shop";

export const EVERYTHING = {
  content: "summaries",
  format: "csv",
  dialect: "comma",
  fromMs: null,
  toMs: null,
  serials: null,
};

export const numberIn = (cell) => Number(String(cell).replace(",", "."));

/** A priced shop of noisy guns A, B and C, whose exports are read back by a parser. */
export async function createExportShop(options = {}) {
  const files = createKeptFiles();
  const shop = await createVirtualShop({ guns: ["A", "B", "C"], files, ...options });
  await shop.workspace.prices.update({ powderPerKg: 9.2, airPerM3: 0.025, energyPerKWh: 0.19 });
  const start = (plan = {}) =>
    shop.workspace.recorder.start({ serials: ["A", "B", "C"], ...plan }).runId;

  async function text(request = {}, controls = {}) {
    const outcome = await shop.workspace.exports.share({ ...EVERYTHING, ...request }, controls);
    expect(outcome.status).toBe("shared");
    expect(files.kept.map((file) => file.shared)).toEqual([true]);
    return files.kept[0].chunks.join("");
  }

  return Object.assign(shop, {
    files,
    start,
    text,
    async rack(seconds, plan = {}, { weighIn = {}, ...edit } = {}) {
      const runId = start(plan);
      await shop.clock.play(seconds * 1000);
      await shop.workspace.recorder.stop(runId);
      await shop.workspace.runs.edit(runId, {
        ...edit,
        weighIn: { ...BLANK_WEIGH_IN, ...weighIn },
      });
      return runId;
    },
    json: async (request = {}) => JSON.parse(await text({ ...request, format: "json" })),
    async csv(request = {}, controls = {}) {
      const delimiter = request.dialect === "semicolon" ? ";" : ",";
      const parsed = parse(await text(request, controls), {
        header: true,
        delimiter,
        skipEmptyLines: true,
      });
      expect(parsed.errors).toEqual([]);
      return parsed.data;
    },
  });
}
