export const colors = {
  primary: '#DC2626',
  primaryDark: '#B91C1C',
  primaryDeep: '#991B1B',
  primaryTint: '#FEE2E2',
  onPrimary: '#FFFFFF',
  onPrimaryDivider: 'rgba(255, 255, 255, 0.25)',

  screen: '#F3F4F6',
  card: '#FFFFFF',
  cardMuted: '#F9FAFB',
  dark: '#1F2937',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D1D5DB',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  backdrop: 'rgba(17, 24, 39, 0.5)',

  text: '#111827',
  textLabel: '#374151',
  textSecondary: '#6B7280',
  textSecondaryOnGrey: '#4B5563',
  textDisabled: '#9CA3AF',

  brandYellow: '#FBBF24',
};

/** `text` meets WCAG AA on `tint` and on white; `solid` fills bars, dots and chart series. */
export const tones = {
  neutral: { text: '#374151', tint: '#E5E7EB', solid: '#374151' },
  primary: { text: colors.primaryDark, tint: colors.primaryTint, solid: colors.primary },
  info: { text: '#1E40AF', tint: '#DBEAFE', solid: '#1E40AF' },
  success: { text: '#047857', tint: '#D1FAE5', solid: '#10B981' },
  warning: { text: '#92400E', tint: '#FEF3C7', solid: '#F59E0B' },
  danger: { text: '#B91C1C', tint: '#FEE2E2', solid: '#EF4444' },
  fuel: { text: '#1E40AF', tint: '#DBEAFE', solid: '#1E40AF' },
  maintenance: { text: '#B45309', tint: '#FEF3C7', solid: '#F59E0B' },
  expense: { text: '#6D28D9', tint: '#EDE9FE', solid: '#8B5CF6' },
  odometer: { text: '#374151', tint: '#E5E7EB', solid: '#374151' },
};

export const illustrationColors = {
  backdrop: ['#F8FAFC', '#E2E8F0'],
  paints: ['#DC2626', '#64748B', '#1D4ED8', '#0F766E', '#D97706'],
  glass: '#263040',
  tyre: '#111827',
  metal: '#D1D5DB',
  metalDark: '#6B7280',
  headlight: '#FEF3C7',
  tailLight: '#7F1D1D',
  shade: 'rgba(17, 24, 39, 0.22)',
  highlight: 'rgba(255, 255, 255, 0.22)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 10, card: 12, sheet: 16, round: 999 };

export const sizes = { touchTarget: 44, control: 52, header: 56 };

export const fontSizes = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 32 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.10)' },
  floating: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.25)' },
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontSize: fontSizes.xxxl, lineHeight: 38, fontWeight: '700', ...tabularFigures },
  figure: { fontSize: fontSizes.xxl, lineHeight: 30, fontWeight: '700', ...tabularFigures },
  title: { fontSize: fontSizes.xl, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: fontSizes.lg, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: fontSizes.md, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: fontSizes.md, lineHeight: 22, fontWeight: '400' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: fontSizes.sm, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: fontSizes.sm, lineHeight: 20, fontWeight: '400' },
  // Nested in a figure. Android would apply its own lineHeight to the whole line.
  unit: { fontSize: fontSizes.sm, fontWeight: '400' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: fontSizes.xs, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: fontSizes.xs, lineHeight: 16, fontWeight: '400' },
};
