import { type ReactNode, useState } from "react";
import { Footnotes } from "@/components/efficiency/footnotes";
import { runCaption } from "@/components/efficiency/weigh-in-view";
import { numberField, useForm } from "@/components/forms";
import { CostHero, CostRows } from "@/components/runs/cost-breakdown";
import { costView } from "@/components/runs/cost-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  Banner,
  ListRow,
  Page,
  Panel,
  Segments,
  TextField,
  TwoPane,
  useToaster,
} from "@/design-system";
import { CURRENCIES, type Prices, pricesWithPowder } from "@/domain/costs/prices";
import { PRICE_RULES } from "@/domain/input/field-rules";
import type { RunRecord } from "@/domain/recording/run";
import { WithRun } from "@/screens/efficiency/with-run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

const PRICE_NAMES = ["powderPerKg", "airPerM3", "energyPerKWh"] as const;

const samePrices = (a: Prices, b: Prices): boolean =>
  a.currency === b.currency && PRICE_NAMES.every((name) => a[name] === b[name]);

/** For a completed run. An open one follows Settings, and leads there instead. */
export function CorrectPricesScreen({ route }: ScreenProps<"CorrectPrices">): ReactNode {
  return (
    <WithRun runId={route.params.runId} title={useWording().t("runs.prices.title")}>
      {(run) => <PricesOfRun key={run.id} run={run} />}
    </WithRun>
  );
}

function PricesOfRun({ run }: { run: RunRecord }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const powder = useSignal(workspace.powders).find(({ id }) => id === run.powder?.id);
  const today = pricesWithPowder(useSignal(workspace.prices), powder);
  // Today's prices replace what the fields start from, and so arrive unrounded in imperial too.
  const [base, setBase] = useState(run.prices);
  const [currency, setCurrency] = useState(run.prices.currency);
  const form = useForm({
    powderPerKg: numberField(PRICE_RULES.powderPerKg, base.powderPerKg, currency),
    airPerM3: numberField(PRICE_RULES.airPerM3, base.airPerM3, currency),
    energyPerKWh: numberField(PRICE_RULES.energyPerKWh, base.energyPerKWh, currency),
  });
  const typed = { ...form.values, currency };
  const changed = !samePrices(typed, run.prices);
  const leave = useLeaveGuard(changed || form.refused.length > 0);
  const before = costView(run, wording).total?.value;
  const costs = costView({ ...run, prices: typed }, wording);
  const offersToday = PRICE_NAMES.some((name) => today[name] !== null) && !samePrices(typed, today);

  function takeToday(): void {
    setBase(today);
    setCurrency(today.currency);
    form.reset();
  }

  async function save(): Promise<void> {
    if (!form.submit()) return;
    if (changed) {
      if (!(await attempt(() => workspace.runs.edit(run.id, { prices: typed })))) return;
      toast(t("runs.prices.saved"));
    }
    leave();
  }

  return (
    <Page
      title={t("runs.prices.title")}
      subtitle={runCaption(run, wording)}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={<ActionButton label={t("common.save")} busy={busy} onPress={save} />}
    >
      <TwoPane
        splitOnTablet
        first={
          <>
            <Panel gap="s">
              {PRICE_NAMES.map((name) => (
                <TextField
                  key={name}
                  label={t(`runs.prices.${name}`)}
                  hint={form.advice(name)}
                  {...form.field(name)}
                />
              ))}
              <Footnotes notes={[t("runs.prices.scope")]} />
            </Panel>
            {offersToday && (
              <ActionButton
                variant="outline"
                icon="today"
                label={t("runs.prices.useToday")}
                onPress={takeToday}
              />
            )}
            <Segments
              label={t("runs.prices.currency")}
              options={CURRENCIES.map((value) => ({
                value,
                label: `${format.currencySign(value)} ${value}`,
              }))}
              value={currency}
              onChange={setCurrency}
            />
            {currency !== base.currency && (
              <Banner
                tone="powder"
                icon="currency-exchange"
                title={t("runs.prices.notConverted", { currency })}
              />
            )}
          </>
        }
        second={
          <>
            <CostHero
              view={costs}
              aside={changed && before ? t("runs.prices.was", { cost: before }) : undefined}
            />
            <CostRows view={costs} />
            <ListRow
              icon="tune"
              title={t("runs.prices.forNewRuns")}
              onPress={() => navigation.navigate("Prices")}
            />
          </>
        }
      />
    </Page>
  );
}
