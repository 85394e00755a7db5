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
    openSession: "A session is still open. Stop or finish it first.",
    favouritesFull: "You can have {{max}} favourites. Remove one first.",
    runDeleted: "This recording has been deleted.",
    hiddenRecords: "This would also delete your real records. Switch the demo off first.",
  },
} as const;
