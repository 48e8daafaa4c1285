import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { useStyles } from './styles';

// The counter shares one row with up to four buttons.
const MAX_FONT_SCALE = 1.3;

/** "3 / 148". A screen reader adjusts it, which calls `onStep` with 1 or -1. */
export function PhotoCounter({ number, totalCount, onStep }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('counter.label')}
      aria-valuemin={1}
      aria-valuemax={totalCount}
      aria-valuenow={number}
      aria-valuetext={t('counter.value', { number, totalCount })}
      accessibilityActions={[
        { name: 'increment', label: t('counter.next') },
        { name: 'decrement', label: t('counter.previous') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.counter}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('counter.text', { number, totalCount })}
      </Text>
    </View>
  );
}
