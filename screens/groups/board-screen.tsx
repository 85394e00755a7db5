import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function BoardScreen({ route }: ScreenProps<"Board">): ReactNode {
  return <Page title={route.name} />;
}
