/** How long work is followed and stopped. */
export type Effort = {
  signal?: { readonly aborted: boolean };
  /** `share` rises from 0 to 1. */
  onProgress?(share: number): void;
};

export class Cancelled extends Error {}

/** Called between pieces of work. It throws `Cancelled` once the user has asked to stop. */
export type Pace = (share: number) => void;

/** The pace of one stage, which takes the whole from `from` to `to`. */
export const paceOf =
  ({ signal, onProgress }: Effort, from = 0, to = 1): Pace =>
  (share) => {
    onProgress?.(from + (to - from) * Math.min(1, share));
    if (signal?.aborted) throw new Cancelled();
  };
