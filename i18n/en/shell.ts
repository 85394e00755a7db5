export const shell = {
  tabs: {
    Devices: "Devices",
    Groups: "Groups",
    Analysis: "Analysis",
    History: "History",
    Settings: "Settings",
  },
  showOpenRuns: "Show the open runs again",
  demoBand: "Demo · simulated guns and records",
  notice: {
    recording: { title: "Recording", text: "Open the app to see the guns or to stop the run." },
    partly: {
      title: "{{recording, number}} of {{all, number}} guns recording",
      text: "Open the app to resume or to stop the run.",
    },
    noData: { title: "No data", text: "The run is still open, and no gun is reporting." },
    interrupted: {
      title: "Recording interrupted",
      text: "The run is still open. Open the app to resume or to stop it.",
    },
  },
  upgrade: {
    title: "Updating the records",
    body: "This happens once, and can take some minutes. Nothing is recorded meanwhile. If the app is closed, it goes on at the next launch.",
    step: "Step {{step, number}} of {{steps, number}}",
  },
  boot: {
    damaged: {
      title: "The records cannot be read",
      body: "The database on this device is damaged. The app has not changed it. Repair saves all that can still be read.",
    },
    newer: {
      title: "This app is older than its records",
      body: "A newer release wrote the records on this device. They have not been changed. Install the newer release to open them.",
    },
    otherTab: {
      title: "The app is open in another tab",
      body: "Only one tab can use the records. Carry on in the other tab, or close it and try again here.",
    },
    unknown: {
      title: "The app could not start",
      body: "Your records have not been changed. Check that the device has free storage, then try again.",
    },
  },
  screenError: {
    title: "This screen ran into a problem",
    body: "Any recording carries on, and the rest of the app still works.",
  },
} as const;
