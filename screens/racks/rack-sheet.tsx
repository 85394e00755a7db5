import type { ComponentProps, ReactNode } from "react";
import { useRackDraft } from "@/components/racks/use-rack-draft";
import { useWording } from "@/components/wording";
import { ActionButton, Sheet } from "@/design-system";
import type { RackPlan } from "@/domain/recording/recorder";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";
import { RackFields } from "@/screens/racks/rack-fields";

type Props = Omit<ComponentProps<typeof RackFields>, "draft"> & {
  title: string;
  confirmLabel: string;
  plan: RackPlan;
  onConfirm(plan: RackPlan): void;
  onClose(): void;
  /** Below the fields, so that they stay put when it grows. */
  children?: ReactNode;
};

/** Edits a rack plan, and asks before it drops typing. Mount it only while it is open. */
export function RackSheet(props: Props): ReactNode {
  const { title, confirmLabel, plan, onConfirm, onClose, children, ...fields } = props;
  const { t } = useWording();
  const mayDiscard = useDiscardQuestion();
  const draft = useRackDraft(plan);

  function submit(): void {
    const typed = draft.submit();
    if (typed) onConfirm(typed);
  }

  async function close(): Promise<void> {
    if (!draft.dirty || (await mayDiscard())) onClose();
  }

  return (
    <Sheet
      open
      title={title}
      closeLabel={t("common.close")}
      onClose={close}
      footer={<ActionButton label={confirmLabel} onPress={submit} />}
    >
      <RackFields draft={draft} {...fields} />
      {children}
    </Sheet>
  );
}
