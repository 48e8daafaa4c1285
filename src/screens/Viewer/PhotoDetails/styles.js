import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    details: { paddingHorizontal: spacing.large, paddingBottom: spacing.small },
    header: { flexDirection: 'row', alignItems: 'center' },
    date: { flex: 1 },
    editButton: { marginRight: -spacing.medium },
    metadataRow: {
      minHeight: minTouchSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingVertical: spacing.tiny,
    },
    metadataText: { flex: 1 },
    pressed: { opacity: 0.5 },
    map: { marginBottom: spacing.tiny },
    unnamedMap: { marginTop: spacing.medium },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
    person: {
      minWidth: minTouchSize,
      maxWidth: '100%',
      minHeight: minTouchSize,
      justifyContent: 'center',
      paddingVertical: spacing.tiny,
    },
    personTag: { minHeight: 34, justifyContent: 'center' },
    actions: {
      marginTop: spacing.small,
      borderTopWidth: borderWidths.divider,
      borderColor: colors.divider,
    },
  }),
);
