import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function PowderFormScreen({ route }: ScreenProps<"PowderForm">): ReactNode {
  return <Page title={route.name} />;
}
