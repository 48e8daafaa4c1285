import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  badge: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.printOutline,
  },
  label: { fontSize: 11, lineHeight: 16 },
}));
