import type { Cancel } from "@/core/signal";

export type Haptics = { confirm(): void; fail(): void; alert(): void };

/** Where an iPad's share sheet points. */
export type ShareAnchor = { x: number; y: number };

/** An export file being written. Nothing is left of it after `discard`, or after a call throws. */
export type OutgoingFile = {
  append(text: string): void;
  /** Closes the file and offers it in the share sheet. */
  share(anchor?: ShareAnchor): Promise<void>;
  discard(): void;
};

export type OutgoingFiles = {
  create(name: string, mimeType: string): OutgoingFile;
  /** The room that shared files take. Each stays for an hour, for the app that is reading it. */
  bytes(): number;
  /** Lets the files of an earlier launch go when their hour is up. */
  expireLeftovers(): void;
  /** Removes the files of earlier exports and backups. */
  removeAll(): void;
};

/** Prints a page of HTML to a PDF of this name, and offers it. */
export type SharePdf = (name: string, html: string, anchor?: ShareAnchor) => Promise<void>;

export type RecordingNotice = { title: string; text: string };

/** Keeps a recording going. Both calls may be repeated with the same value. */
export type Wakefulness = {
  keepScreenOn(on: boolean): void;
  /** The notice is shown while the app records out of sight; blank lets the app rest. */
  keepRunning(notice: RecordingNotice | null): void;
};

export type Foreground = {
  isInFront(): boolean;
  onChange(listener: (inFront: boolean) => void): Cancel;
};

export type SettingsPage = "app" | "bluetooth" | "location";

export type DeviceFeatures = {
  haptics: Haptics;
  files: OutgoingFiles;
  sharePdf: SharePdf;
  wakefulness: Wakefulness;
  foreground: Foreground;
  openSystemSettings(page: SettingsPage): void;
};
