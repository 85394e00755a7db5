import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function PricesScreen({ route }: ScreenProps<"Prices">): ReactNode {
  return <Page title={route.name} />;
}
