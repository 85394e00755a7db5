type RefusalReason =
  | "openSession"
  | "favouritesFull"
  | "jobHasRuns"
  | "runDeleted"
  | "hiddenRecords"
  | "samplesGone"
  | "takenMeanwhile"
  | "changedMeanwhile"
  | "nothingToMend"
  | "bagNoPowder"
  | "bagGap"
  | "bagTooLight"
  | "bagTooHeavy";

/** An action that the rules forbid for now, as opposed to one that failed. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(reason);
    this.reason = reason;
  }
}
