import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/atoms/Button/Button';
import { Text } from '@/components/atoms/Text/Text';
import { useEntranceStyle } from '@/theme';
import { ScrimLayer } from '../ScrimLayer/ScrimLayer';
import { useStyles } from './styles';

const ENTRANCE_OFFSET_Y = 12;

/** `onAnswer` receives true for the confirm button and false for any dismissal. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isExiting,
  onAnswer,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const entranceStyle = useEntranceStyle(ENTRANCE_OFFSET_Y, isExiting);

  return (
    <ScrimLayer
      isCentered
      isExiting={isExiting}
      onClose={() => onAnswer(false)}
    >
      <Animated.View
        role="alertdialog"
        aria-label={title}
        testID="confirm-dialog"
        style={[styles.panel, entranceStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.texts}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={cancelLabel ?? t('cancel')}
            onPress={() => onAnswer(false)}
            style={styles.action}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.action}
          />
        </View>
      </Animated.View>
    </ScrimLayer>
  );
}
