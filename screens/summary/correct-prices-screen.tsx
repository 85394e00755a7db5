import { type ReactNode, useState } from "react";
import { useForm } from "@/components/forms";
import { MainAction } from "@/components/recording/main-action";
import { costView } from "@/components/runs/cost-view";
import { Footnotes } from "@/components/runs/footnotes";
import { PriceInputs, priceFields } from "@/components/settings/price-inputs";
import { CostHero, CostRows } from "@/components/summary/cost-breakdown";
import { runCaption } from "@/components/weigh-in/weigh-in-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  Banner,
  CheckRow,
  ListRow,
  Page,
  Panel,
  Segments,
  TwoPane,
  useToaster,
} from "@/design-system";
import { CURRENCIES, type Prices, pricesWithPowder } from "@/domain/costs/prices";
import type { RunRecord } from "@/domain/runs/run";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";
import { WithRun } from "@/screens/runs/with-run";

const PRICE_NAMES = ["powderPerKg", "airPerM3", "energyPerKWh"] as const;

const samePrices = (a: Prices, b: Prices): boolean =>
  a.currency === b.currency &&
  a.recoveryPct === b.recoveryPct &&
  PRICE_NAMES.every((name) => a[name] === b[name]);

/** The only way to change the prices that a run froze at Stop. */
export function CorrectPricesScreen({ route }: ScreenProps<"CorrectPrices">): ReactNode {
  return (
    <WithRun runId={route.params.runId} title={useWording().t("runs.prices.title")}>
      {(run) => <PricesOfRun run={run} />}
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
  const group = useSignal(workspace.groups).find(({ id }) => id === run.group?.id);
  const today = pricesWithPowder(useSignal(workspace.prices), powder, group);
  // Today's prices replace what the fields start from, and so arrive unrounded in imperial too.
  const [base, setBase] = useState(run.prices);
  const [currency, setCurrency] = useState(run.prices.currency);
  const form = useForm(priceFields({ ...base, currency }));
  const typed = { ...form.values, currency };
  const changed = !samePrices(typed, run.prices);
  const leave = useLeaveGuard(changed || form.refused.length > 0);
  const before = costView(run, wording).total?.value;
  const costs = costView({ ...run, prices: typed }, wording);
  const pricedToday = PRICE_NAMES.some((name) => today[name] !== null);
  const offersToday = pricedToday && !samePrices(typed, today);
  // A new shop meets its first price fields here, and need not type them again in Settings.
  const offersKeeping = !pricedToday && currency === today.currency;
  const [keepTicked, setKeepTicked] = useState(false);
  const keeps = offersKeeping && keepTicked;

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
    // A share that is this powder's or this booth's own is not the shop's.
    const { recoveryPct: _, ...unitPrices } = typed;
    const forNewRuns = typed.recoveryPct === run.prices.recoveryPct ? unitPrices : typed;
    if (keeps && !(await attempt(() => workspace.prices.update(forNewRuns)))) return;
    leave();
  }

  return (
    <Page
      title={t("runs.prices.title")}
      subtitle={runCaption(run, wording)}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={<MainAction label={t("common.save")} busy={busy} onPress={save} />}
    >
      <TwoPane
        splitOnTablet
        first={
          <>
            <Panel gap="s">
              <PriceInputs field={form.field} />
              {offersKeeping && (
                <CheckRow
                  label={t("runs.prices.alsoForNewRuns")}
                  checked={keepTicked}
                  onChange={setKeepTicked}
                />
              )}
              {!keeps && <Footnotes notes={[t("runs.prices.scope")]} />}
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
