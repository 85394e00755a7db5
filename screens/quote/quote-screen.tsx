import type { ReactNode } from "react";
import { numberField, useForm } from "@/components/forms";
import { QuoteCard } from "@/components/quote/quote-card";
import { type QuoteView, quoteView, whyUnquotable } from "@/components/quote/quote-view";
import { Footnotes } from "@/components/runs/footnotes";
import { runCaption } from "@/components/weigh-in/weigh-in-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  AppText,
  Banner,
  EmptyState,
  Page,
  Panel,
  TextField,
  TwoPane,
  useWindowClass,
} from "@/design-system";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { QUOTE_PARTS_RULE } from "@/domain/input/field-rules";
import type { RunRecord } from "@/domain/runs/run";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";
import { WithRun } from "@/screens/runs/with-run";

export function QuoteScreen({ route }: ScreenProps<"Quote">): ReactNode {
  const { t } = useWording();
  return (
    <WithRun runId={route.params.runId} title={t("efficiency.quote.title")}>
      {(run) => <QuotePage run={run} />}
    </WithRun>
  );
}

function QuotePage({ run }: { run: RunRecord }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const prices = useSignal(workspace.prices);
  const powder = useSignal(workspace.powders).find(({ id }) => id === run.powder?.id);
  const onPhone = useWindowClass() === "phone";
  const form = useForm({ parts: numberField(QUOTE_PARTS_RULE, runEfficiency(run).goodParts) });
  const view = quoteView(run, form.values.parts, { prices, powder }, wording);

  return (
    <Page
      title={t("efficiency.quote.title")}
      subtitle={runCaption(run, wording)}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
    >
      {view ? (
        <TwoPane
          splitOnTablet
          share={0.4}
          first={
            <>
              <Panel gap="s">
                <TextField
                  label={t("efficiency.quote.parts")}
                  hint={form.advice("parts")}
                  {...form.field("parts")}
                />
                <AppText variant="caption" tone="muted">
                  {view.basis}
                </AppText>
              </Panel>
              <QuoteCautions view={view} />
              {!onPhone && <Footnotes notes={view.notes} />}
            </>
          }
          second={
            <>
              {view.cards.map((card) => (
                <QuoteCard key={card.label} card={card} />
              ))}
              {onPhone && <Footnotes notes={view.notes} />}
            </>
          }
        />
      ) : (
        <NothingToScale run={run} />
      )}
    </Page>
  );
}

function QuoteCautions({ view }: { view: QuoteView }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const setPrices = {
    label: t("efficiency.quote.setPrices"),
    onPress: () => navigation.navigate("Prices"),
  };
  return (
    <>
      {view.cautions.map((caution) => (
        <Banner key={caution} tone="powder" icon="warning-amber" title={caution} />
      ))}
      {view.unpriced && (
        <Banner hatched icon="sell" title={t("efficiency.quote.unpriced")} actions={[setPrices]} />
      )}
    </>
  );
}

function NothingToScale({ run }: { run: RunRecord }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const reason = whyUnquotable(run);
  const enterParts = {
    label: t("efficiency.quote.enterParts"),
    onPress: () => navigation.navigate("WeighIn", { runId: run.id }, { pop: true }),
  };
  return (
    <EmptyState
      icon="request-quote"
      title={t(`efficiency.quote.${reason}`)}
      message={t(`efficiency.quote.${reason}Body`)}
      actions={reason === "deleted" ? [] : [enterParts]}
    />
  );
}
