import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    sideBySide: {
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: borderWidths.heavy,
      borderColor: colors.border,
    },
    sideMap: {
      width: '50%',
      alignSelf: 'stretch',
      justifyContent: 'center',
      borderBottomWidth: 0,
      borderRightWidth: borderWidths.heavy,
      backgroundColor: colors.mapWater,
    },
    sideSummary: { flex: 1, paddingBottom: spacing.medium },
  }),
);
