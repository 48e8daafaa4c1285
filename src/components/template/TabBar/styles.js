import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, contentMaxWidth }) => ({
    bar: {
      borderTopWidth: borderWidths.heavy,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tabs: {
      width: '100%',
      maxWidth: contentMaxWidth,
      alignSelf: 'center',
      flexDirection: 'row',
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingTop: spacing.small,
      paddingBottom: spacing.tiny,
    },
    inlineTab: {
      flexDirection: 'row',
      gap: spacing.small,
      paddingBottom: spacing.small,
    },
    pressed: { opacity: 0.6 },
    iconBox: {
      width: 54,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
    },
    inlineIconBox: { width: 36 },
    selected: {
      borderWidth: borderWidths.regular,
      borderColor: colors.onPrimary,
      backgroundColor: colors.primary,
      transform: [{ rotate: '-2deg' }],
    },
    label: { fontSize: 11, letterSpacing: 1 },
  }),
);
