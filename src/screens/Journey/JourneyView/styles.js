import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  // An edge of the map that borders a safe-area inset gets a border.
  leftEdge: { borderLeftWidth: borderWidths.heavy, borderColor: colors.border },
  rightEdge: {
    borderRightWidth: borderWidths.heavy,
    borderColor: colors.border,
  },
  bottomEdge: {
    borderBottomWidth: borderWidths.heavy,
    borderColor: colors.border,
  },
  showAll: { position: 'absolute', top: 9, right: 9 },
  bottomPanel: {
    maxHeight: '38%',
    borderTopWidth: borderWidths.heavy,
    borderColor: colors.border,
  },
  sidePanel: {
    width: '36%',
    maxWidth: 360,
    borderLeftWidth: borderWidths.heavy,
    borderColor: colors.border,
  },
}));
