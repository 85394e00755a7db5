import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function RunListScreen({ route }: ScreenProps<"RunList">): ReactNode {
  return <Page title={route.name} />;
}
