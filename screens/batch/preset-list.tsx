import type { ReactNode } from "react";
import { setupText } from "@/components/batch/setup-view";
import { setpointsText } from "@/components/guns/setpoints-text";
import { SearchList } from "@/components/pickers/search-list";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, AppText, ListRow, Row, SectionLabel } from "@/design-system";
import type { BatchAction } from "@/domain/batch/plan";
import type { BoothSetup, GunGroup, Recipe } from "@/domain/catalogue/entries";
import { recentPresets } from "@/domain/catalogue/presets";
import { recentFirst } from "@/domain/input/search";
import { useSetupsOf } from "@/screens/groups/use-setups";
import { useAppNavigation } from "@/screens/routes";

type Props = { group: GunGroup; onPick(action: BatchAction): void };

/** The recipes, and this group's booth setups. Picking one leads to its preview. */
export function PresetList({ group, onPick }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const book = useSignal(useWorkspace().presets);
  const recent = recentPresets(book, group.serials);
  const presets = [
    ...recentFirst(useSetupsOf(group.id), recent),
    ...recentFirst(book.recipes, recent),
  ];
  if (presets.length === 0) return <AppText tone="muted">{t("batch.pick.none")}</AppText>;

  function list(found: readonly (BoothSetup | Recipe)[]): ReactNode {
    const setups = found.filter((preset) => "groupId" in preset);
    const recipes = found.filter((preset) => "kV" in preset);
    return (
      <>
        {setups.length > 0 && <SectionLabel>{t("batch.setups.title")}</SectionLabel>}
        {setups.map((setup) => (
          <ListRow
            key={setup.id}
            icon="view-module"
            title={setup.name}
            detail={setupText(setup, group.serials, wording)}
            onPress={() => onPick({ kind: "setup", setup })}
          />
        ))}
        {setups.length > 0 && recipes.length > 0 && (
          <SectionLabel>{t("batch.pick.recipes")}</SectionLabel>
        )}
        {recipes.map((recipe) => (
          <ListRow
            key={recipe.id}
            icon="palette"
            title={recipe.name}
            detail={setpointsText(recipe, wording)}
            onPress={() => onPick({ kind: "recipe", recipe })}
          />
        ))}
      </>
    );
  }

  return (
    <SearchList entries={presets} nameOf={(preset) => preset.name}>
      {list}
    </SearchList>
  );
}

type FooterProps = { onSetups(): void; onLeave(): void };

export function PresetFooter({ onSetups, onLeave }: FooterProps): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();

  function editRecipes(): void {
    onLeave();
    navigation.navigate("Recipes");
  }

  return (
    <Row gap="s">
      <ActionButton grow variant="outline" label={t("batch.pick.manage")} onPress={editRecipes} />
      <ActionButton grow variant="outline" label={t("batch.setups.title")} onPress={onSetups} />
    </Row>
  );
}
