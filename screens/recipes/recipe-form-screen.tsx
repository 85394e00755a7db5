import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function RecipeFormScreen({ route }: ScreenProps<"RecipeForm">): ReactNode {
  return <Page title={route.name} />;
}
