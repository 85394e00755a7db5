import { expect, it } from "vitest";
import { createSteadyShop } from "@/test-support/steady-shop";

/** The recipe of a session of 100 s, in the middle of which something happens. */
async function recipeAfter(before, midway) {
  const shop = await createSteadyShop();
  const { workspace } = shop;
  const held = shop.booth.gun("A").setpoints();
  const group = await workspace.groups.save({ name: "Booth", serials: ["A"] });
  const scene = { ...workspace, gun: workspace.fleet.gun("A"), held, group };
  const prepared = await before(scene);
  const runId = shop.record();
  await shop.seconds(40);
  await midway(scene, prepared);
  await shop.seconds(61);
  await workspace.recorder.stop(runId);
  return (await workspace.runs.get(runId)).sessions[0].recipe;
}

const nothing = () => {};

it("labels unchanged setpoints with the setup that they were saved as in mid-run", async () => {
  const save = ({ saveSetup, group }) => saveSetup({ name: "Gates", groupId: group.id });
  expect(await recipeAfter(nothing, save)).toMatchObject({ name: "Gates" });
});

it("takes the name that most powder went by, of two with the same setpoints", async () => {
  const twins = async ({ recipes, held }) => {
    await recipes.save({ ...held, name: "Black" });
    return recipes.save({ ...held, name: "White" });
  };
  const pick = ({ presets }, white) => presets.prefer(["A"], white.id);
  expect(await recipeAfter(twins, pick)).toMatchObject({ name: "White" });
});

it("is mixed when setpoints without a name change", async () => {
  expect(await recipeAfter(nothing, ({ gun }) => gun.send({ kV: 33 }))).toBe("mixed");
});

it("is mixed when a recipe is edited and sent again", async () => {
  const save = ({ recipes, held }) => recipes.save({ ...held, name: "Black" });
  const resend = async ({ recipes, gun }, { id }) => {
    await recipes.update(id, { kV: 33 });
    await gun.send({ kV: 33 });
  };
  expect(await recipeAfter(save, resend)).toBe("mixed");
});
