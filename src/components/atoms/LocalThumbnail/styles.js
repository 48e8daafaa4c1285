import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    media: { position: 'absolute', width: '100%', height: '100%' },
    placeholder: {
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    icon: { padding: spacing.tiny, backgroundColor: colors.background },
  }),
);
