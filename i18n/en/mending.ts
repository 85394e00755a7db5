export const mending = {
  replaced: "In place of",
  afterwards: "Afterwards",
  working: "Counting the samples",
  unreadable: "The result could not be worked out: {{cause}}",
  takes: "It takes in {{powder}} that was in no run.",
  releases: "{{powder}} becomes unassigned.",
  undo: "Undo",
  undone: "Undone",
  open: "Open",
  mended: "mended",
  continue: "Continue run",
  cutOff: {
    mark: "cut off",
    title: "Cut off at {{time}}",
    message: "Nothing was heard after that, long before Stop. Spraying may have gone on.",
  },
  silent: {
    title: "No data for the last {{time}}",
    message: "Spraying may have gone on until Stop.",
  },
  ended: {
    action: "Spraying had ended",
    confirm: "End at {{time}}",
    done: "Ended at its last sample",
  },
  idle: {
    title: "No powder for the last {{time}}",
    message: "If Stop was forgotten, that time is not part of this run.",
    action: "End at {{time}}",
    confirm: "End it there",
    done: "The idle time is removed",
  },
} as const;
