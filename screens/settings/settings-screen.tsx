import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function SettingsScreen({ route }: ScreenProps<"Settings">): ReactNode {
  return <Page title={route.name} />;
}
