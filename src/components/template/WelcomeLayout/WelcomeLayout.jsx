import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { PrintFan } from '@/components/molecules/PrintFan/PrintFan';
import { useWindowLayout } from '@/theme';
import { Screen } from '../Screen/Screen';
import { LighthouseScene } from './LighthouseScene';
import { MountainScene } from './MountainScene';
import { useStyles } from './styles';
import { SunsetScene } from './SunsetScene';

const MIN_ARTWORK_WIDTH = 140;
const MAX_ARTWORK_WIDTH = 440;

/**
 * The frame of the screens before sign-in: artwork, title, form and `actions`.
 * The artwork shrinks to leave `reservedHeight` for the rest.
 */
export function WelcomeLayout({
  title,
  titleVariant,
  subtitle,
  reservedHeight,
  actions,
  children,
}) {
  const styles = useStyles();
  const { height, isTablet, isLandscape } = useWindowLayout();
  const artworkWidth = Math.min(
    Math.max(height - reservedHeight, MIN_ARTWORK_WIDTH),
    MAX_ARTWORK_WIDTH,
  );
  const isShortWindow = isLandscape && !isTablet;
  const actionRow = (
    <View style={[styles.actions, isTablet && styles.inlineActions]}>
      {actions}
    </View>
  );

  return (
    <Screen isScrollable footer={isTablet ? undefined : actionRow}>
      <View style={[styles.content, isTablet && styles.centered]}>
        <View style={[styles.hero, isShortWindow && styles.sideBySide]}>
          <PrintFan
            left={<MountainScene />}
            center={<SunsetScene />}
            right={<LighthouseScene />}
            style={[styles.artwork, { width: artworkWidth }]}
          />
          <View style={styles.titles}>
            <Text role="heading" variant={titleVariant}>
              {title}
            </Text>
            {subtitle}
          </View>
        </View>
        {children}
        {isTablet && actionRow}
      </View>
    </Screen>
  );
}
