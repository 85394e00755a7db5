export const demo = {
  offer: "Try the demo",
  noScan: {
    title: "The demo has its own three guns",
    body: "To pair a real gun, leave the demo. Its records are kept apart from yours.",
    leave: "Leave the demo",
  },
  practice: {
    title: "Practice",
    body: "Give this simulated gun a fault, and see what the app does.",
    off: "Switched off",
    offDetail: "The link drops. After 30 s a session is interrupted.",
    deaf: "Ignores commands",
    deafDetail: "A change ends as “Not applied”.",
    clogged: "Clogged",
    cloggedDetail: "The powder flow falls.",
  },
} as const;
