const night = {
  page: '#000A14',
  surface: '#001423',
  card: '#0C2540',
  raised: '#103050',
  /** Dividers and card borders. */
  line: '#1E4A73',
  /** The border of a control. */
  edge: '#4A86BC',
  scrim: '#000A14C7',
  ink: '#FFFFFF',
  soft: '#A8CCE8',
  muted: '#7FAACB',
  accent: '#0172FE',
  onAccent: '#00050A',
  /** The accent as text or an icon. */
  link: '#5AA6FF',
  linkTint: '#0B2C55',
  good: '#22C55E',
  goodTint: '#0B3330',
  monitor: '#FBBF24',
  monitorTint: '#302E1E',
  poor: '#FB923C',
  poorTint: '#352A27',
  failed: '#F87171',
  failedTint: '#332338',
};

export type Palette = typeof night;
export type ColourToken = keyof Palette;

const daylight: Palette = {
  page: '#EEF3F8',
  surface: '#F8FAFD',
  card: '#FFFFFF',
  raised: '#E2EBF4',
  line: '#C0D0E0',
  edge: '#53779A',
  scrim: '#000A1480',
  ink: '#000A14',
  soft: '#1F3F5E',
  muted: '#40607F',
  accent: '#0159CC',
  onAccent: '#FFFFFF',
  link: '#0150B8',
  linkTint: '#DBE9FD',
  good: '#0B7234',
  goodTint: '#DCF5E4',
  monitor: '#7F6000',
  monitorTint: '#FDF2C4',
  poor: '#AE4100',
  poorTint: '#FFE8D6',
  failed: '#BE1230',
  failedTint: '#FDE3E6',
};

export const PALETTES = { night, daylight };
export type PaletteName = keyof typeof PALETTES;

/** What a pill or a notice means, as its text colour and its ground. */
export const TONES = {
  neutral: { ink: 'soft', ground: 'raised' },
  info: { ink: 'link', ground: 'linkTint' },
  good: { ink: 'good', ground: 'goodTint' },
  monitor: { ink: 'monitor', ground: 'monitorTint' },
  poor: { ink: 'poor', ground: 'poorTint' },
  failed: { ink: 'failed', ground: 'failedTint' },
} satisfies Record<string, { ink: ColourToken; ground: ColourToken }>;
export type Tone = keyof typeof TONES;

/** All in dp. */
export const CORNERS = { field: 12, card: 16, sheet: 24 };
export const SIZES = { target: 48, control: 52, column: 720 };
/** From this window width, a map and its list stand side by side. */
export const WIDE_WINDOW = 900;

/** Font size and line height in dp, and whether the face is the heavier one. */
export const TYPE_SCALE = {
  display: { size: 30, leading: 36, strong: true },
  title: { size: 21, leading: 26, strong: true },
  heading: { size: 17, leading: 23, strong: true },
  strong: { size: 16, leading: 22, strong: true },
  body: { size: 16, leading: 22, strong: false },
  label: { size: 14, leading: 19, strong: true },
  caption: { size: 14, leading: 19, strong: false },
  tag: { size: 13, leading: 17, strong: true },
};
export type TextVariant = keyof typeof TYPE_SCALE;
