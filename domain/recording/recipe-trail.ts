import { type PresetBook, presetHeld, sameSetpoints } from "@/domain/catalogue/presets";
import type { Setpoints } from "@/domain/guns/gun";
import type { Mark, SessionRecord } from "@/domain/runs/run";
import { settingsHeld } from "@/domain/runs/settings-held";

type SetpointsMark = Extract<Mark, { kind: "setpoints" }>;

/** Which setpoints and recipes a session held, and for how much of its powder. */
export class RecipeTrail {
  private readonly serial: string;
  private readonly changes: SetpointsMark[];
  private seenSetpoints: Setpoints | null = null;
  private seenBook: PresetBook | null = null;

  constructor(serial: string, marks: readonly Mark[]) {
    this.serial = serial;
    this.changes = marks.filter((mark) => mark.kind === "setpoints");
  }

  /** Returns a mark when the gun's values, or the recipe that they match, have changed. */
  observe(
    setpoints: Setpoints | null,
    book: PresetBook,
    offsetMs: number,
    powderSoFar: number,
  ): Mark | null {
    if (!setpoints || (setpoints === this.seenSetpoints && book === this.seenBook)) return null;
    this.seenSetpoints = setpoints;
    this.seenBook = book;
    const recipe = presetHeld(book, this.serial, setpoints);
    const before = this.changes[this.changes.length - 1];
    // Editing or deleting a recipe changes no gun, so the gun is still on what it was recorded with.
    const sameRecipe = recipe === null || recipe.id === before?.recipe?.id;
    if (before && sameRecipe && sameSetpoints(before.setpoints, setpoints)) return null;
    const mark: SetpointsMark = { kind: "setpoints", offsetMs, setpoints, recipe, powderSoFar };
    this.changes.push(mark);
    return mark;
  }

  dominantRecipe(totalPowder: number): SessionRecord["recipe"] {
    const settings = settingsHeld(this.changes, totalPowder);
    return settings === "mixed" ? settings : (settings?.recipe ?? null);
  }
}
