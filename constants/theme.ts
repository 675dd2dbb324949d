const light = {
  text: "#11181C",
  muted: "#59636B",
  sheet: "#F2F4F7",
  card: "#FFFFFF",
  border: "#E1E5EA",
  band: "#E6F2FF",
  pressed: "#E9EDF2",
  switchOff: "#858E97",
  /** On the card gradient, an avatar or the viewfinder. */
  onBrand: "#FFFFFF",
  primary: "#0B5FC7",
  onPrimary: "#FFFFFF",
  primarySoft: "#E6F0FC",
  danger: "#C62828",
  onDanger: "#FFFFFF",
  dangerSoft: "#FDECEA",
  warning: "#6F4A00",
  warningSoft: "#FFF3D6",
  success: "#14602F",
  successSoft: "#DDF3E4",
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  text: "#ECEDEE",
  muted: "#A3ABB2",
  sheet: "#0F1214",
  card: "#1E2327",
  border: "#2C3338",
  band: "#0B2542",
  pressed: "#2C3338",
  switchOff: "#858E97",
  onBrand: "#FFFFFF",
  primary: "#6AAEFF",
  onPrimary: "#08172B",
  primarySoft: "#16304F",
  danger: "#FF8A80",
  onDanger: "#2B0A07",
  dangerSoft: "#3D1A18",
  warning: "#FFE08A",
  warningSoft: "#3A2F12",
  success: "#8EE1B5",
  successSoft: "#133223",
};

export const PALETTES = { light, dark };

export type ColorScheme = keyof typeof PALETTES;

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  /** Cameras read a code best as pure black on pure white. */
  black: "#000000",
  white: "#FFFFFF",
  brand: light.primary,
  /** Dims the screen behind a dialog. */
  scrim: "rgba(0, 0, 0, 0.5)",
  /** Carries white text over the camera's picture. */
  cameraScrim: "rgba(0, 0, 0, 0.72)",
  /** The viewfinder before it has a picture. */
  viewfinder: "#23282D",
} as const;

/** From the top left corner to the bottom right, under white text. */
export const CARD_GRADIENT = [light.primary, "#0A3A80"] as const;

/** Each lies under white initials. */
export const AVATAR_COLORS = [
  "#0F766E",
  "#8A3FB3",
  "#B4471A",
  "#A8285F",
  "#4753B8",
  "#0B5FC7",
  "#3F7220",
] as const;

/** The ink and the ground of a notice or a badge. */
export const TONES = {
  info: { ink: "primary", ground: "primarySoft" },
  success: { ink: "success", ground: "successSoft" },
  warning: { ink: "warning", ground: "warningSoft" },
  danger: { ink: "danger", ground: "dangerSoft" },
} as const satisfies Record<string, { ink: ColorRole; ground: ColorRole }>;

export type Tone = keyof typeof TONES;

/** Each weight is a family of its own, which is how Android finds a font loaded at run time. */
export const FONTS = {
  regular: "Inter-Regular",
  semiBold: "Inter-SemiBold",
  extraBold: "Inter-ExtraBold",
} as const;

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** `lg` is the screen's gutter, and `md` the gap between its blocks. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, dialog: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;

export const SHADOWS = {
  panel: "0 1px 2px rgba(17, 24, 28, 0.06)",
  floating: "0 6px 20px rgba(0, 0, 0, 0.22)",
} as const;
