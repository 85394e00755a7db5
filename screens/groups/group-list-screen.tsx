import type { ReactNode } from "react";
import { Page } from "@/design-system";
import type { ScreenProps } from "@/screens/routes";

export function GroupListScreen({ route }: ScreenProps<"GroupList">): ReactNode {
  return <Page title={route.name.replace("List", "s")} />;
}
