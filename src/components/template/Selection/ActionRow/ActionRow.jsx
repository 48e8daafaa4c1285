import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/atoms/Button/Button';
import { useTheme, useWindowLayout } from '@/theme';
import { ActionTile } from './ActionTile';
import { useStyles } from './styles';

// Upper bounds for a compact Button: a letter of its label, and its icon,
// padding, border and gap together.
const LETTER_WIDTH = 10.5;
const BUTTON_FRAME_WIDTH = 57;
const MAX_BUTTON_WIDTH = 180;

function estimateRowWidth(buttons, fontScale) {
  const letterCount = buttons.map(({ label }) => label).join('').length;
  return (
    letterCount * LETTER_WIDTH * fontScale + buttons.length * BUTTON_FRAME_WIDTH
  );
}

/**
 * Shows `buttons`, a list of Button props, in one row, so that they cover few
 * photos. Where they do not fit, they become the narrower tiles of one panel.
 */
export function ActionRow({ buttons }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowLayout();
  const availableWidth = width - insets.left - insets.right - 2 * spacing.large;
  const maxWidth = buttons.length * MAX_BUTTON_WIDTH * fontScale;

  if (estimateRowWidth(buttons, fontScale) <= availableWidth) {
    return (
      <View
        role="toolbar"
        collapsable={false}
        style={[styles.buttonRow, { maxWidth }]}
      >
        {buttons.map(button => (
          <Button
            key={button.label}
            {...button}
            isCompact
            isRaised
            style={styles.button}
          />
        ))}
      </View>
    );
  }
  return (
    <View role="toolbar" collapsable={false} style={styles.tileRow}>
      <View style={styles.shadow} />
      <View style={styles.panel}>
        {buttons.map(button => (
          <ActionTile key={button.label} {...button} />
        ))}
      </View>
    </View>
  );
}
