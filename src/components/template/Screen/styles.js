import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, contentMaxWidth }) => {
    const readableWidth = {
      width: '100%',
      maxWidth: contentMaxWidth,
      alignSelf: 'center',
      padding: spacing.large,
    };

    return {
      screen: { flex: 1, backgroundColor: colors.background },
      body: { flex: 1 },
      scrollContent: { flexGrow: 1 },
      column: { ...readableWidth, flexGrow: 1, gap: spacing.large },
      wide: { maxWidth: 2 * contentMaxWidth },
      footer: {
        ...readableWidth,
        gap: spacing.medium,
        paddingTop: spacing.medium,
      },
    };
  },
);
