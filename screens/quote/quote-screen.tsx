import { type ReactNode, useState } from "react";
import { knownPartNotes } from "@/components/quote/basis-view";
import { runTitle } from "@/components/runs/run-title-view";
import { useWording } from "@/components/wording";
import { useServices, useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { EmptyState, Page } from "@/design-system";
import { pricesWithPowder } from "@/domain/costs/prices";
import { needsOfKnownPart } from "@/domain/quote/quote";
import { readQuoteBasis } from "@/domain/quote/quote-basis";
import { OnceRead } from "@/screens/analysis/once-read";
import { PowderField } from "@/screens/jobs/powder-field";
import { NewPartQuote } from "@/screens/quote/new-part-quote";
import { QuotePage } from "@/screens/quote/quote-page";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

export function QuoteScreen({ route }: ScreenProps<"Quote">): ReactNode {
  const { jobId, runId, likeJobId } = route.params ?? {};
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const workspace = useWorkspace();
  const defaults = useSignal(workspace.prices);
  const powders = useSignal(workspace.powders);
  const job = useSignal(workspace.jobs).find(({ id }) => id === (jobId ?? likeJobId));
  const query = useStoredQuery(["quote", jobId, runId], ({ history }) =>
    readQuoteBasis(history, { jobId, runId }, clock.now()),
  );
  const [picked, pick] = useState<string | null>();
  const basis = query.data;
  if (basis && jobId === undefined && runId === undefined) {
    return <NewPartQuote basis={basis} like={job} />;
  }

  const needs = basis && needsOfKnownPart(basis.racks);
  const latest = basis?.latest;
  if (basis && needs && latest) {
    const wanted = picked === undefined ? [job?.powderId, latest.powder?.id] : [picked];
    const [powder] = wanted.flatMap((powderId) => powders.filter(({ id }) => id === powderId));
    const prices = pricesWithPowder(defaults, powder);
    return (
      <QuotePage
        title={job?.name ?? runTitle(latest, wording)}
        basis={basis}
        needs={needs}
        prices={prices}
        firstParts={basis.racks.goodParts}
        notes={knownPartNotes(
          basis,
          { prices, powderGone: !powder && picked === undefined },
          wording,
        )}
        facts={[
          [t("record.customer"), job?.customer ?? null],
          [t("record.powder"), powder?.name ?? null],
        ]}
      >
        <PowderField label={t("record.powder")} value={powder?.id ?? null} onChange={pick} />
      </QuotePage>
    );
  }

  const enterParts = latest && {
    label: t("quote.enterParts"),
    onPress: () => navigation.navigate("WeighIn", { runId: latest.id }, { pop: true }),
  };
  const fromArea = {
    label: t("quote.fromArea"),
    onPress: () => navigation.replace("Quote", { likeJobId: jobId }),
  };
  return (
    <Page title={t("quote.title")} back={{ label: t("common.back"), onPress: navigation.goBack }}>
      <OnceRead query={query}>
        {() => (
          <EmptyState
            icon="request-quote"
            title={t("quote.noBasis")}
            message={t("quote.noBasisBody")}
            actions={enterParts ? [enterParts, fromArea] : [fromArea]}
          />
        )}
      </OnceRead>
    </Page>
  );
}
