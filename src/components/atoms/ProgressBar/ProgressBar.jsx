import { View } from 'react-native';
import { useStyles } from './styles';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({
  progress,
  accessibilityLabel,
  isLarge = false,
  style,
}) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isLarge && styles.large, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
