import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function HistoryScreen({ route }: ScreenProps<"History">): ReactNode {
  return <Page title={route.name} />;
}
