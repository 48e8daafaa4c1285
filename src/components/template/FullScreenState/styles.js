import { createStyleHook } from '@/theme';
import { BAR_HEIGHT } from '../FullScreenBar/styles';

export const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  content: { flex: 1, justifyContent: 'center', marginTop: BAR_HEIGHT },
}));
