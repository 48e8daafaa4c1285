import { createStyleHook } from '@/theme';

const centered = { alignItems: 'center', justifyContent: 'center' };

export const useStyles = createStyleHook(
  ({ borderWidths, colors, minTouchSize, typography }) => ({
    calendar: { alignSelf: 'center', maxWidth: 420, width: '100%' },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      justifyContent: 'space-between',
    },
    monthButton: {
      ...centered,
      height: minTouchSize,
      width: minTouchSize,
    },
    title: { ...typography.heading, color: colors.text },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { ...centered, height: minTouchSize, width: '14.28%' },
    selectedCell: {
      backgroundColor: colors.primary,
      borderColor: colors.border,
      borderWidth: borderWidths.regular,
    },
    disabledCell: { opacity: 0.3 },
    weekday: { ...typography.label, color: colors.textMuted },
    day: { ...typography.input, color: colors.text },
    selectedDay: { color: colors.onPrimary },
  }),
);
