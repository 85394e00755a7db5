import { useState } from "react";

export type GunSelection = {
  /** In the board's order; blank unless guns are being selected. */
  ids: readonly string[] | null;
  set(ids: readonly string[] | null): void;
  toggle(serial: string): void;
};

export function useGunSelection(memberIds: readonly string[]): GunSelection {
  const [picked, set] = useState<readonly string[] | null>(null);
  const toggle = (id: string) =>
    set((now) => (now?.includes(id) ? now.filter((other) => other !== id) : [...(now ?? []), id]));
  return { ids: picked && memberIds.filter((id) => picked.includes(id)), set, toggle };
}
