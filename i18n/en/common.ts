export const common = {
  save: "Save",
  cancel: "Cancel",
  close: "Close",
  back: "Back",
  done: "Done",
  delete: "Delete",
  tryAgain: "Try again",
  saveFailed: "Not saved: {{cause}}",
  deleteFailed: "Not deleted: {{cause}}",
  refused: {
    openSession: "A run is still open. Stop it first.",
    jobHasRuns: "This job has runs. Give them another job first.",
    favouritesFull: "You can have {{max}} favourites. Remove one first.",
    runDeleted: "This run has been deleted.",
    samplesGone: "Its samples are no longer stored, so it cannot be counted again.",
    takenMeanwhile: "These guns have been in another run in between.",
    changedMeanwhile: "It has been changed since. Look at it again.",
    nothingToMend: "There is nothing to change there.",
    bagNoPowder: "The gun reported no powder in that time.",
    bagGap: "Readings are missing from this spraying. Empty the bag and spray again.",
    bagTooLight:
      "The bag holds under half of what the gun reported. Check the weights and their unit, and that all of the spray went into the bag.",
    bagTooHeavy:
      "The bag holds over 1.5 times what the gun reported. Check the weights and their unit, and that the empty bag is taken off.",
    hiddenRecords: "This would also delete your real records. Switch the demo off first.",
  },
} as const;
