import { STOP_PIN_SIZE } from '@/components/atoms/StopPin/styles';
import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, minTouchSize }) => ({
    // Opaque, so that a dragged stop covers the ones below it.
    item: { backgroundColor: colors.background },
    row: { flexDirection: 'row', alignItems: 'center' },
    stop: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.tiny,
    },
    handle: {
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    leg: { flexDirection: 'row', gap: spacing.medium },
    connector: {
      width: borderWidths.heavy,
      marginHorizontal: (STOP_PIN_SIZE - borderWidths.heavy) / 2,
      backgroundColor: colors.border,
    },
    modes: { flex: 1 },
  }),
);
