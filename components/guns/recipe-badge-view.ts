import type { Wording } from "@/components/wording";
import type { IconId, InkTone } from "@/design-system";
import { type PresetBook, presetHeld } from "@/domain/catalogue/presets";
import type { Setpoints } from "@/domain/guns/gun";

type RecipeBadge = {
  /** Ready to spread on a `StatusMark`. */
  mark: { label: string; icon: IconId; tone: InkTone };
  /** Blank for "Modified" and "No recipe". */
  presetId: string | null;
};

/** From what the gun reports, never from the last tap. There is none until it has reported. */
export function recipeBadgeView(
  book: PresetBook,
  serial: string,
  held: Setpoints | null,
  { t }: Wording,
): RecipeBadge | null {
  if (!held) return null;
  const preset = presetHeld(book, serial, held);
  const none = book.recipes.length + book.setups.length === 0 ? "noRecipe" : "modified";
  return preset
    ? { mark: { label: preset.name, icon: "palette", tone: "ink" }, presetId: preset.id }
    : { mark: { label: t(`devices.${none}`), icon: "tune", tone: "muted" }, presetId: null };
}
