import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function RecipesScreen({ route }: ScreenProps<"Recipes">): ReactNode {
  return <Page title={route.name} />;
}
