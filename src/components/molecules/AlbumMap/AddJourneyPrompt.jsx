import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '@/components/atoms/Button/Button';
import { ModeBadge } from '@/components/atoms/ModeBadge/ModeBadge';
import { StopPin } from '@/components/atoms/StopPin/StopPin';
import { Text } from '@/components/atoms/Text/Text';
import { useTheme, useWindowLayout } from '@/theme';
import { ARTWORK_SIZE, useStyles } from './styles';

// Fits the artwork beside the longest button label at fontScale 1.
const MIN_ROW_WIDTH = 375;

function Artwork() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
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
  );
}

export function AddJourneyPrompt({ onPress, isDisabled, style }) {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const { width, fontScale } = useWindowLayout();
  const isButtonBelow = width < MIN_ROW_WIDTH * fontScale;

  const button = (
    <Button
      isCompact
      icon={Plus}
      label={t('addJourney')}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );

  return (
    <View style={[styles.frame, styles.prompt, style]}>
      <View style={styles.promptRow}>
        <Artwork />
        <View style={styles.promptTexts}>
          <Text>{t('addJourneyPrompt')}</Text>
          {!isButtonBelow && button}
        </View>
      </View>
      {isButtonBelow && button}
    </View>
  );
}
