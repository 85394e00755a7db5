import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { AppText } from "@/design-system";

/** "center" is for above the button, and "right" for beside it. */
type Props = { guns: number; align?: "center" | "right" };

/** Stop is no emergency stop, and this goes wherever the button does. */
export function StopNote({ guns, align = "center" }: Props): ReactNode {
  const note = useWording().t(guns === 1 ? "runs.stopNoteOneGun" : "runs.stopNote");
  return (
    <AppText variant="mono" tone="muted" align={align}>
      {note}
    </AppText>
  );
}
