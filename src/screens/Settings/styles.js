import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  user: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  userTexts: { flex: 1 },
  avatarSkeleton: { width: 56, height: 56 },
  nameSkeleton: { width: 120, height: 20, marginBottom: spacing.tiny },
  section: { marginTop: -spacing.tiny },
  lastRow: { borderBottomWidth: 0 },
}));
