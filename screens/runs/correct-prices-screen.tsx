import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function CorrectPricesScreen({ route }: ScreenProps<"CorrectPrices">): ReactNode {
  return <Page title={route.name} />;
}
