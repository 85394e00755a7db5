import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function AnalysisScreen({ route }: ScreenProps<"Analysis">): ReactNode {
  return <Page title={route.name} />;
}
