import { flaggedSpans } from "@/domain/runs/flagged-spans";
import { forEachSession } from "@/scenarios/reports/part";

export const sessionFlags = forEachSession(async (_, session, { shop }) => {
  const spans = flaggedSpans(session, await shop.workspace.runs.marks(session.id));
  return { lowFlow: spans.some((span) => span.flag === "low") };
});
