import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, fonts, typography }) => ({
    icon: { marginLeft: spacing.medium, marginRight: -spacing.tiny },
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.small,
      fontFamily: typography.input.fontFamily,
      fontSize: typography.input.fontSize,
      color: colors.text,
      // FieldBox shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    emptyInput: { fontFamily: fonts.regular },
  }),
);
