/** Green, amber and red carry meaning. Teal and purple only tell things apart. */
export type Tone =
  'accent' | 'success' | 'warning' | 'danger' | 'neutral' | 'teal' | 'purple';

export interface Theme {
  dark: boolean;
  colors: Record<
    | 'page'
    | 'card'
    | 'field'
    | 'separator'
    | 'text'
    | 'muted'
    | 'pressed'
    | 'scrim'
    | 'onSolid',
    string
  >;
  /** `color` reads on the page, on a card and on `tint`; `onSolid` reads on `solid`. */
  tones: Record<Tone, { color: string; tint: string; solid: string }>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: {
    page: '#f2f2f6',
    card: '#ffffff',
    field: '#f2f2f6',
    separator: '#d9d9de',
    text: '#1a1a1c',
    muted: '#636368',
    pressed: 'rgba(0, 0, 0, 0.1)',
    scrim: 'rgba(0, 0, 0, 0.45)',
    onSolid: '#ffffff',
  },
  tones: {
    accent: { color: '#0b5fcc', tint: '#e1ecf9', solid: '#0b5fcc' },
    success: { color: '#18753a', tint: '#e1f1e6', solid: '#18753a' },
    warning: { color: '#8f5000', tint: '#f5e8d7', solid: '#8f5000' },
    danger: { color: '#bf2419', tint: '#fae4e2', solid: '#bf2419' },
    neutral: { color: '#5c5c61', tint: '#e4e4e9', solid: '#3a3a3e' },
    teal: { color: '#0a6f80', tint: '#dff0f3', solid: '#0a6f80' },
    purple: { color: '#7a3cbd', tint: '#efe6f8', solid: '#7a3cbd' },
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    page: '#000000',
    card: '#1c1c1e',
    field: '#2c2c2f',
    separator: '#38383b',
    text: '#f5f5f7',
    muted: '#a1a1a7',
    pressed: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    onSolid: '#ffffff',
  },
  tones: {
    accent: { color: '#5ea6ff', tint: '#1f3048', solid: '#1769d6' },
    success: { color: '#4cd471', tint: '#1f3627', solid: '#18753a' },
    warning: { color: '#ffb340', tint: '#403423', solid: '#8f5000' },
    danger: { color: '#ff8077', tint: '#422626', solid: '#bf2419' },
    neutral: { color: '#b4b4ba', tint: '#323235', solid: '#48484c' },
    teal: { color: '#56cbe0', tint: '#1d353b', solid: '#0a6f80' },
    purple: { color: '#c79bff', tint: '#352a47', solid: '#7a3cbd' },
  },
};
