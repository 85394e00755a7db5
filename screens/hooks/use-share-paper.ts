import { type Paper, paperHtml } from "@/components/paper/paper-html";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useServices, useWorkspace } from "@/composition/react";
import { causeOf } from "@/core/errors";
import { useToaster } from "@/design-system";
import { outgoingName } from "@/domain/export/file-name";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useShareAnchor } from "@/screens/hooks/use-share-anchor";

type Draft = Omit<Paper, "stamp">;

/** Makes a PDF and offers it. The demo's are stamped and named as such. */
export function useSharePaper(kind: "record" | "quote"): {
  busy: boolean;
  share(draft: (madeAt: number) => Draft | Promise<Draft>): void;
} {
  const { t } = useWording();
  const { sharePdf } = useDeviceFeatures();
  const { clock } = useServices();
  const { isDemo } = useWorkspace();
  const anchor = useShareAnchor();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();

  async function make(draft: (madeAt: number) => Draft | Promise<Draft>): Promise<void> {
    const now = clock.now();
    const paper = { ...(await draft(now)), stamp: isDemo ? t("record.demo") : null };
    await sharePdf(outgoingName(kind, "pdf", isDemo, now), paperHtml(paper), anchor);
  }

  const tell = (error: unknown): void =>
    toast(t("record.failed", { cause: causeOf(error) }), "failed");

  return { busy, share: (draft) => void attempt(() => make(draft).catch(tell)) };
}
