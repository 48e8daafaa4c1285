import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** The numbered square of a journey's stop, green when `isStart`. */
export function StopPin({ text, isStart, style }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.pin, isStart && styles.start, style]}>
      <Text
        variant="subheading"
        color={isStart ? 'onPrimary' : 'text'}
        allowFontScaling={false}
        style={[styles.text, text.length > 1 && styles.longText]}
      >
        {text}
      </Text>
    </View>
  );
}
