import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { Page, TwoPane } from "@/design-system";
import { CostSection } from "@/screens/settings/cost-section";
import { DataSection } from "@/screens/settings/data-section";
import { DemoSection } from "@/screens/settings/demo-section";
import { DisplaySection } from "@/screens/settings/display-section";

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page title={t("settings.title")}>
      <TwoPane
        splitOnTablet
        first={
          <>
            <CostSection />
            <DisplaySection />
          </>
        }
        second={
          <>
            <DemoSection />
            <DataSection />
          </>
        }
      />
    </Page>
  );
}
