import { FLOATING_BUTTON_CLEARANCE } from '@/components/atoms';
import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(() => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
