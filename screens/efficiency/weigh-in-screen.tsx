import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function WeighInScreen({ route }: ScreenProps<"WeighIn">): ReactNode {
  return <Page title={route.name} />;
}
