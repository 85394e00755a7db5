import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function TimelineScreen({ route }: ScreenProps<"Timeline">): ReactNode {
  return <Page title={route.name} />;
}
