import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function GroupFormScreen({ route }: ScreenProps<"GroupForm">): ReactNode {
  return <Page title={route.name} />;
}
