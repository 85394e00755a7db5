export const common = {
  save: "Save",
  cancel: "Cancel",
  close: "Close",
  back: "Back",
  done: "Done",
  edit: "Edit",
  delete: "Delete",
  tryAgain: "Try again",
  saveFailed: "Not saved: {{cause}}",
} as const;
