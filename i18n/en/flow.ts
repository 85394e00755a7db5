export const flow = {
  title: "Powder flow",
  flag: { low: "Low flow", high: "High flow" },
  guns: { low: "{{guns}} low flow", high: "{{guns}} high flow" },
  during: "{{flagged}}, {{times}}",
  moreTimes: "{{times}} and {{count, number}} more",
  show: "{{warning}}: show",
  advice: {
    low: "It gives at least 15% less powder than usual for its setpoint. Check the hopper, the pump and the hose.",
    high: "It gives at least 15% more powder than usual for its setpoint. Check the fluidising air, and which powder the run names.",
  },
  accept: "Take as usual",
  acceptFor: "Take as usual for {{gun}}",
  acceptHint:
    "Take a flow as usual only if it is right, as with a longer hose. The gun is then judged by it.",
  noPowder: "{{gun}} gives no powder, which is never usual",
  unreadable: "The flow flags could not be read",
} as const;
