import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    tag: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.tiny,
      paddingHorizontal: spacing.small,
      paddingVertical: 3,
      borderWidth: borderWidths.regular,
    },
    ink: { backgroundColor: colors.text, borderColor: colors.text },
    primary: { backgroundColor: colors.primary, borderColor: colors.onPrimary },
    label: { flexShrink: 1 },
  }),
);
