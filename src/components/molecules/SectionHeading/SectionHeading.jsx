import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

/** `action` is a control on the right; `isSmall` heads a group of ListRows. */
export function SectionHeading({ title, action, isSmall = false, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, isSmall && styles.small, style]}>
      <Text
        role="heading"
        variant={isSmall ? 'subheading' : 'heading'}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
