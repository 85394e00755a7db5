import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";
import { actionText } from "@/components/batch/change-text";
import { GunLines } from "@/components/batch/gun-lines";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { ActionButton, Sheet } from "@/design-system";
import { type BatchAction, type BatchPlan, presetOf } from "@/domain/batch/plan";
import type { GunGroup } from "@/domain/catalogue/entries";
import { AdjustFields, useAdjustment } from "@/screens/batch/adjustment";
import { PresetFooter, PresetList } from "@/screens/batch/preset-list";
import { ResultsFooter, useResults } from "@/screens/batch/results";
import { SendFooter } from "@/screens/batch/send-footer";
import { usePreview } from "@/screens/batch/use-preview";
import { useGroupRuns } from "@/screens/groups/use-members";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";

export type ChangeStep =
  | { name: "presets" | "adjust" | "results" }
  /** Without `from`, it was opened straight on its action. */
  | { name: "preview"; action: BatchAction; from?: "presets" | "setups" };

type Props = {
  step: ChangeStep;
  group: GunGroup;
  /** The selection, or every member. */
  serials: readonly string[];
  onStep(step: ChangeStep | { name: "setups" } | null): void;
  onSend(plan: BatchPlan): void;
};

type Stage = { eyebrow?: string; title: string; footer: ReactNode; children?: ReactNode };

/** From choosing a change, through its preview, to its results. One sheet stays up all the way. */
export function ChangeSheet({ step, group, serials, onStep, onSend }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const sender = useWorkspace().batches.of(group.id);
  const mayDiscard = useDiscardQuestion();
  const scroller = useRef<ScrollView>(null);
  const adjustment = useAdjustment();
  const preview = usePreview(
    step.name === "preview" ? step.action : adjustment.action,
    step.name === "preview" || step.name === "adjust" ? serials : [],
    useGroupRuns(group).others,
  );
  const results = useResults(sender, step.name === "results");
  const guns = t("runs.guns", { count: serials.length });

  const go: Props["onStep"] = (next) => {
    // Failures come first among the results, and must not arrive above what is in view.
    if (next) scroller.current?.scrollTo({ y: 0, animated: false });
    onStep(next);
  };

  function send(): void {
    if (step.name === "adjust" && !adjustment.submit()) return;
    go({ name: "results" });
    onSend(preview.plan);
  }

  async function close(): Promise<void> {
    if (step.name !== "adjust" || !adjustment.form.dirty || (await mayDiscard())) go(null);
  }

  function stage(): Stage {
    switch (step.name) {
      case "presets":
        return {
          eyebrow: guns,
          title: t("groups.board.recipe"),
          footer: <PresetFooter onSetups={() => go({ name: "setups" })} onLeave={close} />,
          children: (
            <PresetList
              group={group}
              onPick={(action) => go({ name: "preview", action, from: "presets" })}
            />
          ),
        };
      case "preview": {
        const { action, from } = step;
        const back = (): void => go(from ? { name: from } : null);
        const preset = presetOf(action);
        const kind = t(action.kind === "setup" ? "batch.setups.one" : "groups.board.recipe");
        return {
          eyebrow: preset ? kind : t("runs.guns", { count: preview.lines.length }),
          title: preset?.name ?? actionText(action, wording),
          footer: (
            <SendFooter preview={preview} onSend={send}>
              <ActionButton
                variant="outline"
                label={t(from ? "common.back" : "common.cancel")}
                onPress={back}
              />
            </SendFooter>
          ),
        };
      }
      case "adjust":
        return {
          eyebrow: guns,
          title: t("batch.adjust.title", { current: format.unit("current") }),
          footer: <SendFooter preview={preview} explains={adjustment.refused} onSend={send} />,
          children: <AdjustFields adjustment={adjustment} plan={preview.plan} />,
        };
      case "results":
        return {
          eyebrow: results?.eyebrow,
          title: results?.title ?? "",
          footer: results && <ResultsFooter sender={sender} results={results} onDone={close} />,
        };
    }
  }

  const { children, ...frame } = stage();
  const lines = results?.lines ?? preview.lines;
  return (
    <Sheet
      open
      {...frame}
      closeLabel={t(results ? "batch.results.hide" : "common.close")}
      onClose={close}
      scrollRef={scroller}
    >
      {children}
      {lines.length > 0 && <GunLines lines={lines} />}
    </Sheet>
  );
}
