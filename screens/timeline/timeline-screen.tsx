import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import type { RunRecord } from "@/domain/runs/run";
import { TitleFirst } from "@/screens/frame/title-first";
import type { RootRoutes, ScreenProps } from "@/screens/routes";
import { NoRunPage } from "@/screens/runs/no-run-page";
import type { MendName } from "@/screens/timeline/mend-buttons";
import { TimelinePage } from "@/screens/timeline/timeline-page";
import { storedRunRead } from "@/screens/timeline/use-traces";

export function TimelineScreen({ route }: ScreenProps<"Timeline">): ReactNode {
  const { t } = useWording();
  // A mend may remove the run, so the screen goes on to the first that it leaves.
  const [{ runId, sessionId, mend }, setShown] = useState<RootRoutes["Timeline"]>(route.params);
  // The stored run and not the live one, so that seconds on their way to disk do not look like a gap.
  const [key, read] = storedRunRead(runId);
  const query = useStoredQuery(key, read, { followSamples: true });
  const run = query.data;
  if (!run) return <NoRunPage title={t("timeline.title")} query={query} />;
  return (
    <TitleFirst title={t("timeline.title")}>
      <TimelinePage
        // A mended run starts afresh, with no zoom or split of its former span.
        key={`${run.id} ${run.startedAt} ${run.mended && run.endedAt}`}
        run={run}
        firstSerial={run.sessions.find(({ id }) => id === sessionId)?.gun.id ?? null}
        mend={mend}
        onMend={(next?: MendName) => setShown((shown) => ({ ...shown, mend: next }))}
        onMended={([first]: readonly RunRecord[]) => setShown({ runId: first?.id ?? runId })}
      />
    </TitleFirst>
  );
}
