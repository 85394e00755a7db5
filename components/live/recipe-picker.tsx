import type { ReactNode } from "react";
import { recipeBadgeView } from "@/components/guns/recipe-badge-view";
import { SearchSelect } from "@/components/pickers/search-select";
import { useWording } from "@/components/wording";
import { useSignalPart } from "@/core/react/use-signal";
import { ActionButton, IconButton, Row } from "@/design-system";
import type { Recipe } from "@/domain/catalogue/entries";
import { type PresetBook, recentPresets } from "@/domain/catalogue/presets";
import { type Gun, hasLink } from "@/domain/guns/gun";
import { recentFirst } from "@/domain/input/search";

type Props = {
  gun: Gun;
  book: PresetBook;
  onApply: (recipe: Recipe) => void;
  onOpenRecipes: () => void;
};

/** Shows the recipe that the gun reports, so a choice appears only once the gun has taken it. */
export function RecipePicker({ gun, book, onApply, onOpenRecipes }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const held = useSignalPart(gun.state, (state) => state.setpoints);
  const linked = useSignalPart(gun.state, (state) => hasLink(state.link));
  const sending = useSignalPart(gun.state, (state) => state.unconfirmed !== null);
  const badge = recipeBadgeView(book, gun.id, held, wording);
  // A picker ignores its present choice, and the recipe that the gun is leaving must be one to pick.
  const changing = sending && Boolean(badge?.presetId);
  const toRecipes = {
    variant: "outline",
    label: t("recipes.title"),
    onPress: onOpenRecipes,
  } as const;

  if (book.recipes.length === 0) return <ActionButton {...toRecipes} icon="palette" />;
  return (
    <Row gap="s">
      <SearchSelect
        grow
        hideLabel
        icon="palette"
        label={t("live.recipe.label")}
        doneLabel={t("live.recipe.apply")}
        placeholder={
          changing ? t("live.recipe.changing") : (badge?.mark.label ?? t("live.recipe.choose"))
        }
        options={recentFirst(book.recipes, recentPresets(book, [gun.id])).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={changing ? null : (badge?.presetId ?? null)}
        disabled={!linked}
        onChange={(id) => {
          const recipe = book.recipes.find((one) => one.id === id);
          if (recipe) onApply(recipe);
        }}
      />
      <IconButton {...toRecipes} booth icon="edit-note" />
    </Row>
  );
}
