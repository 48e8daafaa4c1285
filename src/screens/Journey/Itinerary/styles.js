import { STOP_PIN_SIZE } from '@/components/atoms/StopPin/styles';
import { createStyleHook } from '@/theme';

export const useStyles = createStyleHook(
  ({ colors, spacing, minTouchSize }) => {
    const pinMargin = (minTouchSize - STOP_PIN_SIZE) / 2;

    return {
      content: { paddingTop: spacing.large, paddingBottom: spacing.small },
      heading: { paddingHorizontal: spacing.large, marginBottom: spacing.tiny },
      stop: {
        minHeight: minTouchSize,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.large,
      },
      selected: { backgroundColor: colors.surface },
      text: { flex: 1 },
      // The negative margin extends the connector to the adjacent pins.
      leg: {
        zIndex: 1,
        flexDirection: 'row',
        gap: spacing.medium,
        marginVertical: -pinMargin,
        paddingHorizontal: spacing.large,
        pointerEvents: 'none',
      },
      connector: { width: STOP_PIN_SIZE },
      connectorLine: { position: 'absolute' },
      legDetails: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingVertical: spacing.small,
      },
    };
  },
);
