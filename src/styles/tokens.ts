import type { TextStyle } from 'react-native';

export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const cornerRadius = {
  input: 8,
  card: 12,
  tile: 16,
  dialog: 16,
  sheet: 20,
  full: 999,
} as const;

export const elementSize = {
  border: 1,
  touchTarget: 48,
  compactAction: 36,
  listRow: 52,
  bar: 60,
  floatingButton: 56,
  tile: 148,
  statusStrip: 34,
  iconCircle: 42,
  largeIconCircle: 56,
  maxContentWidth: 600,
  maxDialogWidth: 400,
} as const;

export const iconSize = { xs: 14, sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const animationDurationMs = { press: 90, fade: 200, overlay: 200 } as const;

/** Two taps closer together than this count as one double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';
/** Text in the header and the tab bar grows less than content, as it does in the system's bars. */
export const MAX_BAR_FONT_SCALE = 1.3;

// Each weight is a family of its own, because Android resolves an asset font by its file name.
export const textStyles = {
  heading1: { fontFamily: 'Inter-ExtraBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading2: { fontFamily: 'Inter-Bold', fontSize: 18, lineHeight: 24 },
  paragraph: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: 'Inter-Medium', fontSize: 15, lineHeight: 20 },
  action: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 20 },
  label: { fontFamily: 'Inter-Bold', fontSize: 15, lineHeight: 20 },
  subtext: { fontFamily: 'Inter-Medium', fontSize: 13, lineHeight: 18 },
  subtextStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16 },
  sectionTitle: {
    fontFamily: 'Inter-Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: {
    fontFamily: 'JetBrainsMono-Medium',
    fontSize: 13,
    lineHeight: 20,
  },
  badge: { fontFamily: 'JetBrainsMono-Medium', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
