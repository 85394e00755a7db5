import { useEffect, useRef, useState } from "react";
import { useWorkspace } from "@/composition/react";
import { causeOf } from "@/core/errors";
import type { ExportRequest } from "@/domain/export/export-request";
import type { ExportOutcome, ExportProgress } from "@/domain/export/exporter";
import { useShareAnchor } from "@/screens/hooks/use-share-anchor";

type Exporting = {
  /** Blank unless a file is being written. */
  progress: ExportProgress | null;
  failure: string | null;
  /** Resolves to nothing if it failed, or if one is under way already. */
  start(request: ExportRequest, rows: number): Promise<ExportOutcome | null>;
  cancel(): void;
};

const wholePercent = ({ rows, of }: ExportProgress): number => Math.floor((100 * rows) / of);

/** One export at a time, which ends with the component that started it. */
export function useExporting(): Exporting {
  const exporter = useWorkspace().exports;
  const anchor = useShareAnchor();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(request: ExportRequest, rows: number): Promise<ExportOutcome | null> {
    if (running.current) return null;
    running.current = new AbortController();
    setFailure(null);
    setProgress({ rows: 0, of: rows });
    let shownPercent = -1;
    const outcome = await exporter
      .share(request, {
        signal: running.current.signal,
        anchor,
        onProgress(next) {
          // Drawing each chunk would take longer than writing it.
          if (wholePercent(next) !== shownPercent) setProgress(next);
          shownPercent = wholePercent(next);
        },
      })
      .catch((error: unknown) => {
        setFailure(causeOf(error));
        return null;
      });
    running.current = null;
    setProgress(null);
    return outcome;
  }

  return { progress, failure, start, cancel: () => running.current?.abort() };
}
