const light = {
  dark: false,
  page: '#F9FAFB',
  card: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#8D95A7',
  placeholder: '#6B7280',
  scrim: 'rgba(15, 23, 42, 0.55)',
  band: '#2563EB',
  /** Colours that text may take. Each keeps a contrast of 4.5 on the page, a card and its own tint. */
  ink: {
    main: '#111827',
    soft: '#4B5563',
    brand: '#2563EB',
    gain: '#15803D',
    loss: '#B91C1C',
    warning: '#B45309',
    onBand: '#FFFFFF',
    onFill: '#FFFFFF',
  },
  tint: { brand: '#EBF4FF', gain: '#E7F7EF', loss: '#FFF2F2', warning: '#FFFAEB', soft: '#F3F4F6' },
  /** Blue, amber, emerald, purple, cyan, pink, lime, red, slate. The first is the portfolio's. */
  series: ['#2563EB', '#D97706', '#059669', '#7C3AED', '#0891B2', '#DB2777', '#65A30D', '#DC2626', '#64748B'],
};

const dark: typeof light = {
  dark: true,
  page: '#0F172A',
  card: '#1E293B',
  muted: '#334155',
  border: '#334155',
  inputBorder: '#5A7396',
  placeholder: '#94A3B8',
  scrim: 'rgba(0, 0, 0, 0.65)',
  band: '#1E3A8A',
  ink: {
    main: '#FFFFFF',
    soft: '#CBD5E1',
    brand: '#60A5FA',
    gain: '#4ADE80',
    loss: '#F87171',
    warning: '#FBBF24',
    onBand: '#FFFFFF',
    onFill: '#0F172A',
  },
  tint: { brand: '#172554', gain: '#14532D', loss: '#450A0A', warning: '#451A03', soft: '#334155' },
  series: ['#60A5FA', '#FBBF24', '#34D399', '#A78BFA', '#22D3EE', '#F472B6', '#A3E635', '#F87171', '#94A3B8'],
};

export const PALETTES = { light, dark };

export type Look = typeof light & {
  /** The user's text size, as a multiple of the usual. */
  textScale: number;
  /** The part of `textScale` that the platform does not apply to text by itself. */
  manualTextScale: number;
};
export type Ink = keyof Look['ink'];
export type Tint = keyof Look['tint'];

export const GAP = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const CORNER = { control: 8, sheet: 12, dialog: 16 } as const;
export const TYPE_SIZE = { caption: 12, small: 14, body: 16, heading: 18, title: 22, figure: 30 } as const;
export const LEADING = 1.35;
export const TYPEFACE = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
} as const;
export const TOUCH_SIZE = 44;
export const CONTENT_WIDTH = 760;

/** The room inside a panel: the page's gutter, and the panel's padding and border, come off both sides. */
export const panelWidth = (windowWidth: number) => Math.min(windowWidth, CONTENT_WIDTH) - 4 * GAP.md - 2;
