import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function LiveControlScreen({ route }: ScreenProps<"LiveControl">): ReactNode {
  return <Page title={route.name} />;
}
