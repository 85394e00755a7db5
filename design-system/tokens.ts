import type { TextStyle } from "react-native";

export type Scheme = "light" | "dark";

/** Air also stands for reclaim, efficiency for success, powder for a caution and loss for a fault. */
export type Tone = "powder" | "air" | "energy" | "efficiency" | "loss" | "neutral";

export type Colours = {
  ground: string;
  card: string;
  /** The unfilled part of a control. */
  track: string;
  tabBar: string;
  rule: string;
  outline: string;
  stripe: string;
  scrim: string;
  ink: string;
  muted: string;
  mutedOnFill: string;
  onInk: string;
  clear: string;
  fill: Record<Tone, string>;
  edge: Record<Tone, string>;
};

export const COLOURS: Record<Scheme, Colours> = {
  light: {
    ground: "#F3F1EC",
    card: "#FFFFFF",
    track: "#E6E3DC",
    tabBar: "#E6E3DC",
    rule: "#E6E3DC",
    outline: "#565D64",
    stripe: "#E9E6DF",
    scrim: "rgba(0, 0, 0, 0.55)",
    ink: "#121416",
    muted: "#565D64",
    mutedOnFill: "#33383D",
    onInk: "#FFFFFF",
    clear: "transparent",
    fill: {
      powder: "#F6D38B",
      air: "#A9D6F2",
      energy: "#CFC3F4",
      efficiency: "#A5E2BB",
      loss: "#F3C1B8",
      neutral: "#DAD7CF",
    },
    edge: {
      powder: "#8A5A00",
      air: "#0B5F94",
      energy: "#5436B8",
      efficiency: "#13753A",
      loss: "#B9281C",
      neutral: "#565D64",
    },
  },
  dark: {
    ground: "#111315",
    card: "#1B1F23",
    track: "#2A3036",
    tabBar: "#0A0C0D",
    rule: "#2F353B",
    outline: "#A3ABB2",
    stripe: "#262B30",
    scrim: "rgba(0, 0, 0, 0.62)",
    ink: "#FFFFFF",
    muted: "#A3ABB2",
    mutedOnFill: "#EEF0F2",
    onInk: "#121416",
    clear: "transparent",
    fill: {
      powder: "#6F4C0C",
      air: "#15567E",
      energy: "#46358C",
      efficiency: "#1C6F41",
      loss: "#6B2820",
      neutral: "#3A4148",
    },
    edge: {
      powder: "#FFC857",
      air: "#6CC4FA",
      energy: "#B7A4FF",
      efficiency: "#52E08D",
      loss: "#FF6B5E",
      neutral: "#A3ABB2",
    },
  },
};

/** A weight is a family of its own, since Android does not derive weights of a bundled font. */
export const FACE = {
  medium: "Archivo_500Medium",
  bold: "Archivo_700Bold",
  heavy: "Archivo_800ExtraBold",
  black: "Archivo_900Black",
  mono: "SpaceMono_400Regular",
  monoBold: "SpaceMono_700Bold",
} as const;

const CAPITALS = { textTransform: "uppercase", letterSpacing: 1.2 } as const;

export const TYPE = {
  title: { fontFamily: FACE.black, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: FACE.heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  action: { fontFamily: FACE.black, fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: FACE.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FACE.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FACE.medium, fontSize: 14, lineHeight: 19 },
  status: { fontFamily: FACE.bold, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: FACE.heavy, fontSize: 12.5, lineHeight: 17, ...CAPITALS },
  mono: { fontFamily: FACE.mono, fontSize: 12, lineHeight: 17 },
  monoLabel: {
    fontFamily: FACE.monoBold,
    fontSize: 12,
    lineHeight: 16,
    ...CAPITALS,
    letterSpacing: 0,
  },
  readout: { fontFamily: FACE.monoBold, fontSize: 14, lineHeight: 20 },
  entry: { fontFamily: FACE.monoBold, fontSize: 19, lineHeight: 26 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

/** Font sizes of a big figure and of the unit that follows it. */
export const FIGURE = {
  small: { value: 21, unit: 13 },
  medium: { value: 32, unit: 16 },
  large: { value: 42, unit: 18 },
  hero: { value: 60, unit: 30 },
} as const;

export type FigureSize = keyof typeof FIGURE;

/** How far the system's text size may grow each kind of text. What is already large grows least. */
export const MAX_SCALE = { text: 2, title: 1.4, pinned: 1.2, figure: 1.25, crowded: 1.15 } as const;

export const SPACE = { none: 0, xs: 4, s: 8, m: 12, l: 16, gutter: 18, xl: 24, xxl: 32 } as const;

export type Gap = keyof typeof SPACE;

export const RADIUS = {
  swatch: 4,
  inner: 12,
  control: 15,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const SIZE = {
  /** For a gloved hand. */
  booth: 56,
  touch: 48,
  edge: 2,
  icon: 22,
  /** The widest that a form or a sheet grows. */
  column: 640,
} as const;

export const DIM = { pressed: 0.6, disabled: 0.4 } as const;
