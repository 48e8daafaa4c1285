import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    endDate: { gap: spacing.small },
    presets: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.tiny,
    },
    halfRow: { flexBasis: '45%' },
    stackedLinks: { marginTop: spacing.small },
    links: { gap: spacing.medium },
    card: {
      gap: spacing.small,
      padding: spacing.medium,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    skeletonCard: { borderColor: colors.divider },
    titleSkeleton: { width: '45%', height: 18 },
    captionSkeleton: { width: '60%', height: 13 },
    actionSkeleton: { flex: 1, height: 36, marginVertical: spacing.tiny },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.small,
    },
    action: { flexGrow: 1 },
    placeholder: {
      padding: spacing.huge,
      borderWidth: borderWidths.regular,
      borderStyle: 'dashed',
      borderColor: colors.disabled,
    },
    credential: {
      padding: spacing.medium,
      borderWidth: borderWidths.regular,
      borderStyle: 'dashed',
      borderColor: colors.border,
    },
    sheetActions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.medium,
    },
  }),
);
