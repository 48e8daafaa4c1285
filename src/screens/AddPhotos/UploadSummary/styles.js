import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    summary: {
      paddingHorizontal: spacing.large,
      paddingTop: spacing.medium,
      paddingBottom: spacing.tiny,
      borderBottomWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
    countRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.medium,
      marginBottom: spacing.tiny,
    },
    count: { fontSize: 34, lineHeight: 44, letterSpacing: 0 },
    destination: { flexShrink: 1 },
    statuses: { minHeight: spacing.medium },
    statusRow: {
      minHeight: minTouchSize,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.large,
    },
    status: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.tiny },
    failedCount: { flexGrow: 1, paddingVertical: spacing.tiny },
    statusActions: {
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.large,
    },
    notice: { marginBottom: spacing.medium },
  }),
);
