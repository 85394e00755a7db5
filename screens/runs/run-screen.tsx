import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function RunScreen({ route }: ScreenProps<"Run">): ReactNode {
  return <Page title={route.name} />;
}
