import type { ReactNode } from "react";
import { GunComparison } from "@/components/analysis/gun-comparison";
import { useWording } from "@/components/wording";
import { NoSessions } from "@/screens/analysis/no-sessions";
import { OnceRead } from "@/screens/analysis/once-read";
import { useGunReport } from "@/screens/analysis/use-gun-report";
import type { PeriodProps } from "@/screens/analysis/use-period";
import { useAppNavigation } from "@/screens/routes";

export function ComparePane(props: PeriodProps): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  return (
    <OnceRead query={useGunReport(props.period)}>
      {(report) =>
        report.guns.length === 0 ? (
          <NoSessions {...props} message={t("analysis.emptyEnded")} />
        ) : (
          <GunComparison
            report={report}
            onOpenRuns={(link) => navigation.navigate("RunList", { ...props.period, ...link })}
            onSetPrices={() => navigation.navigate("Prices")}
          />
        )
      }
    </OnceRead>
  );
}
