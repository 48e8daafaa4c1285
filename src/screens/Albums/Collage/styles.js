import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    collage: { width: '100%', aspectRatio: 1.83 },
    image: { width: '100%', height: '100%' },
    emptyLabel: { marginTop: spacing.small, paddingHorizontal: spacing.small },
    skeletonPrint: {
      padding: 5,
      borderWidth: borderWidths.regular,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
  }),
);
