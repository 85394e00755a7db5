import { memo, type ReactNode } from "react";
import { eventWords } from "@/components/timeline/events-view";
import type { RunEvent } from "@/components/timeline/run-events";
import { useWording } from "@/components/wording";
import { AppText, ListRow } from "@/design-system";

type Props = { event: RunEvent; gunCount: number; onShow(at: number): void };

export const EventRow = memo(function EventRow({ event, gunCount, onShow }: Props): ReactNode {
  const wording = useWording();
  const { guns, detail, ...row } = eventWords(event, gunCount, wording);
  return (
    <ListRow
      {...row}
      detail={guns}
      trailing={
        <AppText variant="mono" tone="muted">
          {wording.format.instant("timeWithSeconds", event.fromMs)}
        </AppText>
      }
      onPress={() => onShow(event.fromMs)}
    >
      {detail ? (
        <AppText variant="mono" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </ListRow>
  );
});
