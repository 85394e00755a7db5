import type { ComponentProps, ReactNode } from "react";
import { useRackDraft } from "@/components/racks/use-rack-draft";
import { useWording } from "@/components/wording";
import { ActionButton, Row, Sheet } from "@/design-system";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";
import { useJobs } from "@/screens/jobs/use-jobs";
import { RackFields } from "@/screens/racks/rack-fields";

type Props = Omit<ComponentProps<typeof RackFields>, "draft"> & {
  title: string;
  confirmLabel: string;
  plan: RackPlan;
  onConfirm(plan: RackPlan): void;
  /** Offers to start a colour change, which the plan as typed is to follow. */
  onColourChange?(plan: RackPlan): void;
  onClose(): void;
  /** Above the fields, for what must be seen without scrolling. */
  lead?: ReactNode;
  /** Below the fields, so that they stay put when it grows. */
  children?: ReactNode;
};

/** Edits a rack plan, and asks before it drops typing. Mount it only while it is open. */
export function RackSheet(props: Props): ReactNode {
  const {
    title,
    confirmLabel,
    plan,
    onConfirm,
    onColourChange,
    onClose,
    lead,
    children,
    ...fields
  } = props;
  const { t } = useWording();
  const mayDiscard = useDiscardQuestion();
  const draft = useRackDraft(plan, useJobs());

  function submit(take: (plan: RackPlan) => void): void {
    const typed = draft.submit();
    if (typed) take(typed);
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
      footer={
        <Row gap="s" align="stretch">
          {onColourChange && (
            <ActionButton
              grow
              variant="outline"
              label={t("jobs.colourChange.title")}
              onPress={() => submit(onColourChange)}
            />
          )}
          <ActionButton grow label={confirmLabel} onPress={() => submit(onConfirm)} />
        </Row>
      }
    >
      {lead}
      <RackFields draft={draft} {...fields} />
      {children}
    </Sheet>
  );
}
