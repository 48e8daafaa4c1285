import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

export function Avatar({ name, size = 56 }) {
  const styles = useStyles();
  // Destructuring takes a whole code point; name[0] would split a surrogate pair.
  const [initial] = name.trim();

  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      <Text
        variant="title"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
      >
        {initial}
      </Text>
    </View>
  );
}
