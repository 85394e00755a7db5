import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function PowdersScreen({ route }: ScreenProps<"Powders">): ReactNode {
  return <Page title={route.name} />;
}
