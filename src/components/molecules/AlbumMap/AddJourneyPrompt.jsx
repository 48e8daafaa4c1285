import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '@/components/atoms/Button/Button';
import { ModeBadge } from '@/components/atoms/ModeBadge/ModeBadge';
import { StopPin } from '@/components/atoms/StopPin/StopPin';
import { Text } from '@/components/atoms/Text/Text';
import { useTheme } from '@/theme';
import { ARTWORK_SIZE, useStyles } from './styles';

export function AddJourneyPrompt({ onPress, isDisabled, style }) {
  const { t } = useTranslation('journey');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.frame, styles.prompt, style]}>
      <View aria-hidden style={ARTWORK_SIZE}>
        <Svg {...ARTWORK_SIZE}>
          <Path
            d="M13 75 Q22 14 91 19"
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeDasharray="6 4"
          />
        </Svg>
        <StopPin text="1" isStart style={styles.artworkStart} />
        <ModeBadge mode="plane" style={styles.artworkMode} />
        <StopPin text="2" style={styles.artworkEnd} />
      </View>
      <View style={styles.promptTexts}>
        <Text>{t('addJourneyPrompt')}</Text>
        <Button
          isCompact
          icon={Plus}
          label={t('addJourney')}
          isDisabled={isDisabled}
          onPress={onPress}
        />
      </View>
    </View>
  );
}
