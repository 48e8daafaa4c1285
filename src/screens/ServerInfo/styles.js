import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    identity: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.large,
    },
    badge: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.text,
      transform: [{ rotate: '-2deg' }],
    },
    texts: { flex: 1 },
    retry: { alignSelf: 'flex-start', marginTop: -spacing.small },
    rows: { borderTopWidth: borderWidths.divider, borderColor: colors.divider },
  }),
);
