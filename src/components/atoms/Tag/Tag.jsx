import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const CONTENT_COLORS = { ink: 'background', primary: 'onPrimary' };

export function Tag({
  label,
  variant = 'ink',
  textVariant = 'label',
  icon,
  tiltDegrees = -2,
  style,
}) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];

  return (
    <View
      style={[
        styles.tag,
        styles[variant],
        { transform: [{ rotate: `${tiltDegrees}deg` }] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}
