import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/atoms';
import { useStyles } from './styles';

export function FactRow({ icon, text, detail, accessibilityLabel, onPress }) {
  const styles = useStyles();
  const content = (
    <>
      <Icon icon={icon} />
      <Text variant="bodyBold" style={styles.factText}>
        {text}
        {detail && <Text color="textMuted"> {detail}</Text>}
      </Text>
    </>
  );

  if (!onPress) {
    return <View style={styles.fact}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.fact, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}
