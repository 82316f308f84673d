export const COLORS = {
  ground: '#F5F8FC',
  band: '#E8EFF8',
  line: '#D5DEEA',
  card: '#FFFFFF',
  text: '#22272E',
  softText: '#566170',
  inverseText: '#FFFFFF',
  accent: '#B5431A',
  accentTint: '#FCEDE6',
  good: '#1B6E3C',
  goodTint: '#E2F3E4',
  caution: '#7D5200',
  cautionTint: '#FFF3D6',
  danger: '#A8123E',
  dangerTint: '#FDE8EE',
  early: '#DDEEFB',
  late: '#E2F3E4',
  night: '#2E3A63',
  scrim: 'rgba(34, 39, 46, 0.5)',
};

/** Text and background pairs, each with a contrast of 4.5 or more. */
export const TONES = {
  neutral: { color: COLORS.softText, backgroundColor: COLORS.band },
  accent: { color: COLORS.accent, backgroundColor: COLORS.accentTint },
  good: { color: COLORS.good, backgroundColor: COLORS.goodTint },
  caution: { color: COLORS.caution, backgroundColor: COLORS.cautionTint },
  danger: { color: COLORS.danger, backgroundColor: COLORS.dangerTint },
};

// The file name on Android and the PostScript name on iOS.
export const HEADING_FONT = 'RobotoSlab-SemiBold';

export const TEXT_VARIANTS = {
  display: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: HEADING_FONT, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: HEADING_FONT, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, color: COLORS.softText },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 6;
export const TOUCH_TARGET = 44;
export const WIDE_LAYOUT_WIDTH = 900;
export const CONTENT_MAX_WIDTH = 720;

export const CARD_STYLE = {
  backgroundColor: COLORS.card,
  borderRadius: RADIUS,
  boxShadow: '0 1px 3px rgba(34, 39, 46, 0.16)',
};

export const INPUT_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.sm,
  minHeight: TOUCH_TARGET + 2,
  paddingHorizontal: SPACING.md,
  borderWidth: 1,
  borderColor: COLORS.line,
  borderRadius: RADIUS,
  backgroundColor: COLORS.card,
};
