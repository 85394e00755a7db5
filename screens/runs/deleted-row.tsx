import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "@/components/wording";
import { failureText } from "@/components/wording/failure-text";
import { useServices, useWorkspace } from "@/composition/react";
import { ActionButton, ListRow, SPACE, useToaster } from "@/design-system";

export const UNDO_MS = 8000;

type Props = {
  runId: number;
  title: string;
  /** After Undo, or a failure. It must be the same function each time. */
  onKept: () => void;
};

/** Holds a run's place. The run goes when the moment is over, or when this row goes out of sight. */
export function DeletedRow({ runId, title, onKept }: Props): ReactNode {
  const { t } = useWording();
  const { clock } = useServices();
  const { runs } = useWorkspace();
  const toast = useToaster();
  const decided = useRef(false);
  const [gone, setGone] = useState(false);

  useFocusEffect(() => {
    function remove(): void {
      if (decided.current) return;
      decided.current = true;
      setGone(true);
      runs.deleteRun(runId).catch((error: unknown) => {
        toast(failureText(error, t, "delete"), "failed");
        onKept();
      });
    }
    const cancel = clock.after(UNDO_MS, remove);
    return () => {
      cancel();
      remove();
    };
  });

  function undo(): void {
    decided.current = true;
    onKept();
  }

  return (
    <ListRow
      icon="delete-outline"
      title={t("history.remove.done", { title })}
      style={styles.row}
      actions={
        <ActionButton
          compact
          variant="outline"
          label={t("history.remove.undo")}
          disabled={gone}
          onPress={undo}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACE.s } });
