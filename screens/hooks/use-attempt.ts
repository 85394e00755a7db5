import { useRef, useState } from "react";
import { useWording } from "@/components/wording";
import { failureText } from "@/components/wording/failure-text";
import { useToaster } from "@/design-system";

type Attempt = {
  busy: boolean;
  /** Resolves to whether it worked, and shows why if not. A second tap while it runs is ignored. */
  attempt(action: () => Promise<unknown>): Promise<boolean>;
};

export function useAttempt(of?: "delete"): Attempt {
  const { t } = useWording();
  const toast = useToaster();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function attempt(action: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    let worked = true;
    try {
      await action();
    } catch (error) {
      toast(failureText(error, t, of), "failed");
      worked = false;
    }
    running.current = false;
    setBusy(false);
    return worked;
  }

  return { busy, attempt };
}
