import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/atoms';
import { useStyles } from './styles';

export function MetadataRow({
  icon,
  text,
  detail,
  accessibilityLabel,
  onPress,
}) {
  const styles = useStyles();
  const content = (
    <>
      <Icon icon={icon} />
      <Text variant="bodyBold" style={styles.metadataText}>
        {text}
        {detail && <Text color="textMuted"> {detail}</Text>}
      </Text>
    </>
  );

  if (!onPress) {
    return <View style={styles.metadataRow}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.metadataRow, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}
