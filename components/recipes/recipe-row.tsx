import type { ReactNode } from "react";
import { recipeLines } from "@/components/recipes/recipe-view";
import { useWording } from "@/components/wording";
import { AppText, FILLS_CELL, ListRow } from "@/design-system";
import type { Recipe } from "@/domain/catalogue/entries";

export function RecipeRow({ recipe, onPress }: { recipe: Recipe; onPress: () => void }): ReactNode {
  const { charge, flows } = recipeLines(recipe, useWording());
  return (
    <ListRow title={recipe.name} onPress={onPress} style={FILLS_CELL}>
      <AppText variant="readout">{charge}</AppText>
      <AppText variant="mono" tone="muted">
        {flows}
      </AppText>
    </ListRow>
  );
}
