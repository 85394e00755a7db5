import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { periodText } from "@/components/analysis/period-view";
import { useWording } from "@/components/wording";
import { Page, PeriodStepper, Row, Segments, useAfterPaint, useWindowClass } from "@/design-system";
import { GRAINS } from "@/domain/analysis/periods";
import { ComparePane } from "@/screens/analysis/compare-pane";
import { CostsPane } from "@/screens/analysis/costs-pane";
import { EfficiencyPane } from "@/screens/analysis/efficiency-pane";
import { UsagePane } from "@/screens/analysis/usage-pane";
import { usePeriod } from "@/screens/analysis/use-period";

const VIEWS = ["usage", "costs", "efficiency", "compare"] as const;
const PANES = {
  usage: UsagePane,
  costs: CostsPane,
  efficiency: EfficiencyPane,
  compare: ComparePane,
};

export function AnalysisScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const windowClass = useWindowClass();
  const wide = windowClass === "wide";
  const [view, setView] = useState<(typeof VIEWS)[number]>("usage");
  const { period, at, isLatest, setGrain, goTo, step } = usePeriod();
  const { grain } = period;
  const Pane = PANES[view];
  // The controls answer a tap at once, and the figures follow.
  const drawn = useAfterPaint(period);

  const switches = (
    <>
      <Segments
        label={t("analysis.view")}
        options={VIEWS.map((value) => ({ value, label: t(`analysis.views.${value}`) }))}
        value={view}
        onChange={setView}
        style={!wide && styles.spread}
      />
      <Segments
        label={t("analysis.grain")}
        options={GRAINS.map((value) => ({ value, label: t(`analysis.grains.${value}`) }))}
        value={grain}
        onChange={setGrain}
        style={!wide && styles.spread}
      />
    </>
  );

  return (
    <Page
      title={t("analysis.title")}
      actions={
        <>
          {wide && switches}
          <PeriodStepper
            label={t("analysis.period")}
            text={periodText(period, windowClass === "phone", wording)}
            value={at}
            onChange={goTo}
            onStep={step}
            previousLabel={t(`analysis.previous.${grain}`)}
            nextLabel={t(`analysis.next.${grain}`)}
            nextDisabled={isLatest}
            confirmLabel={t("common.done")}
            cancelLabel={t("common.cancel")}
            style={windowClass === "phone" ? styles.shortStepper : styles.stepper}
          />
        </>
      }
    >
      {!wide && (
        <Row wrap gap="s">
          {switches}
        </Row>
      )}
      <Pane period={drawn} onGoTo={goTo} />
    </Page>
  );
}

// The stepper keeps its width as its text changes, so that its arrows stay under the finger.
const styles = StyleSheet.create({
  spread: { flexGrow: 1, flexBasis: 260 },
  stepper: { minWidth: 228 },
  shortStepper: { minWidth: 192 },
});
