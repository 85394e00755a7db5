import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function QuoteScreen({ route }: ScreenProps<"Quote">): ReactNode {
  return <Page title={route.name} />;
}
