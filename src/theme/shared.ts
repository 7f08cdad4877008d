import { StyleSheet } from 'react-native';

import { palette } from './palette';

export const MARGIN = 20;
export const TAP_TARGET = 44;
export const COLUMN_WIDTH = 540;

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: palette.page },
  scrollContent: { flexGrow: 1, paddingHorizontal: MARGIN, paddingTop: 12, paddingBottom: 28, gap: 16 },
  inset: { paddingHorizontal: MARGIN },
  stack: { gap: 10 },
  blocks: { gap: 16 },
  card: {
    padding: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.soft,
    backgroundColor: palette.wash,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  ruled: { minHeight: 52, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: palette.hairline },
  centre: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
});
