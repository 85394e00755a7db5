import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function DevicesScreen({ route }: ScreenProps<"Devices">): ReactNode {
  return <Page title={route.name} />;
}
