import { createOffsetShadow, createStyleHook } from '@/theme';

export const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  shadow: createOffsetShadow(colors.printShadow),
  paper: {
    flex: 1,
    padding: 5,
    borderWidth: borderWidths.regular,
    borderColor: colors.printOutline,
    backgroundColor: colors.printPaper,
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.printBlank,
  },
}));
