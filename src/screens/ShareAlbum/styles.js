import { createStyleHook } from '@/theme';

const CARD_HEIGHT = 120;

export const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths }) => ({
    endDate: { gap: spacing.small },
    presets: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.small,
    },
    stackedLinks: { marginTop: spacing.small },
    links: { gap: spacing.medium },
    card: {
      gap: spacing.small,
      padding: spacing.medium,
      borderWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    cardSkeleton: { height: CARD_HEIGHT },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.small,
    },
    action: { flexGrow: 1 },
    placeholder: {
      padding: spacing.huge,
      borderWidth: borderWidths.regular,
      borderStyle: 'dashed',
      borderColor: colors.disabled,
    },
    credential: {
      padding: spacing.medium,
      borderWidth: borderWidths.regular,
      borderStyle: 'dashed',
      borderColor: colors.border,
    },
    sheetActions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.medium,
    },
  }),
);
