import type { ReactNode } from "react";
import { RecipeRow } from "@/components/recipes/recipe-row";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, CardGrid, EmptyState, Page } from "@/design-system";
import { useAppNavigation } from "@/screens/routes";

export function RecipesScreen(): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const recipes = useSignal(useWorkspace().recipes);
  const add = {
    label: t("recipes.add"),
    icon: "add",
    onPress: () => navigation.navigate("RecipeForm"),
  } as const;

  return (
    <Page
      title={t("recipes.title")}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={recipes.length > 0 && <ActionButton {...add} />}
    >
      {recipes.length === 0 ? (
        <EmptyState
          icon="palette"
          title={t("recipes.empty.title")}
          message={t("recipes.empty.body")}
          actions={[add]}
        />
      ) : (
        <CardGrid>
          {recipes.map((recipe) => (
            <RecipeRow
              key={recipe.id}
              recipe={recipe}
              onPress={() => navigation.navigate("RecipeForm", { recipeId: recipe.id })}
            />
          ))}
        </CardGrid>
      )}
    </Page>
  );
}
