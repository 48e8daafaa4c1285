import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ spacing }) => ({
  // The buttons share the title's row where both fit, as on a tablet.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  texts: { flexGrow: 100, flexShrink: 1, flexBasis: 340 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  title: { flex: 1, paddingTop: 9, paddingBottom: spacing.tiny },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 358,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.medium,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
  titleSkeleton: { width: '65%', height: 26, marginVertical: spacing.small },
  detailsSkeleton: { width: '85%', height: 15, marginVertical: 3 },
  buttonSkeleton: { flex: 1, height: 50 },
}));
