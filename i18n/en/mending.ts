export const mending = {
  now: "Now",
  afterwards: "Afterwards",
  working: "Counting the samples",
  unreadable: "The result could not be worked out: {{cause}}",
  takes: "It takes in {{powder}} that was unassigned.",
  releases: "{{powder}} becomes unassigned.",
  undo: "Undo",
  undone: "Undone",
} as const;
