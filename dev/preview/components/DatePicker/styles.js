import { createStyleHook } from '@/theme';
import {
  borderWidths,
  MIN_TOUCH_TARGET_SIZE,
} from '@homeroll/common/designTokens';

const centered = { alignItems: 'center', justifyContent: 'center' };

export const useStyles = createStyleHook(({ colors }) => ({
  calendar: { alignSelf: 'center', maxWidth: 420, width: '100%' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  monthButton: {
    ...centered,
    height: MIN_TOUCH_TARGET_SIZE,
    width: MIN_TOUCH_TARGET_SIZE,
  },
  title: {
    color: colors.text,
    fontFamily: 'Bitter-Black',
    fontSize: 19,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { ...centered, height: MIN_TOUCH_TARGET_SIZE, width: '14.28%' },
  selectedCell: {
    backgroundColor: colors.primary,
    borderColor: colors.border,
    borderWidth: borderWidths.regular,
  },
  disabledCell: { opacity: 0.3 },
  weekday: {
    color: colors.textMuted,
    fontFamily: 'Onest-Bold',
    fontSize: 12,
    textTransform: 'uppercase',
  },
  day: { color: colors.text, fontFamily: 'Onest-Bold', fontSize: 17 },
  selectedDay: { color: colors.onPrimary },
}));
