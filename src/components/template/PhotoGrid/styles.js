import { createStyleHook } from '@/theme';

const GRID_GAP = 2;

export const useStyles = createStyleHook(({ colors, spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  row: { gap: GRID_GAP, paddingBottom: GRID_GAP },
  square: { aspectRatio: 1 },
  cell: { flex: 1, backgroundColor: colors.surface },
  pressed: { opacity: 0.7 },
  processing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  processingLabel: { fontSize: 12 },
  dayHeader: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.large,
    paddingBottom: spacing.small,
  },
  dayHeaderSkeleton: {
    width: 150,
    height: 14,
    marginLeft: spacing.large,
    marginTop: 17,
    marginBottom: 9,
  },
  pageError: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.huge,
  },
}));
