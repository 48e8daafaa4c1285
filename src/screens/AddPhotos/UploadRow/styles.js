import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    row: {
      minHeight: 80,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.large,
      paddingRight: 6,
      paddingVertical: spacing.small,
      borderBottomWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
    thumbnail: { width: 56, height: 56 },
    // Retry moves under the texts when they would get less than flexBasis.
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.small,
      marginLeft: spacing.medium,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    status: { fontSize: 14 },
    progress: { marginTop: spacing.tiny, marginBottom: 2 },
    trailing: { width: minTouchSize, alignItems: 'center' },
  }),
);
