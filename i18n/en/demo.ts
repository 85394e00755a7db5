export const demo = {
  offer: "Try the demo",
  scan: {
    title: "The demo has its own three guns",
    body: "Forget one to practise pairing. To pair a real gun, leave the demo.",
    leave: "Leave the demo",
  },
  practice: {
    title: "Practice",
    body: "Give this simulated gun a fault, and see what the app does.",
    off: "Switched off",
    offDetail: "The link drops. After 30\u00a0s a session is interrupted.",
    deaf: "Ignores commands",
    deafDetail: "A change ends as “Not applied”.",
    clogged: "Clogged",
    cloggedDetail: "The powder flow falls.",
  },
} as const;
