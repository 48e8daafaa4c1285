import { View } from 'react-native';
import { FittedHeading } from '@/components/molecules/FittedHeading/FittedHeading';
import { FormScrollView } from '@/components/molecules/FormScrollView/FormScrollView';
import { PrintFan } from '@/components/molecules/PrintFan/PrintFan';
import { useWindowLayout } from '@/theme';
import { Screen } from '../Screen/Screen';
import { useBottomInset } from '../Screen/useBottomInset';
import { LighthouseScene } from './LighthouseScene';
import { MountainScene } from './MountainScene';
import { useStyles } from './styles';
import { SunsetScene } from './SunsetScene';

// With less free height, even the smallest artwork would displace the form.
const MIN_FREE_HEIGHT = 80;
const MIN_ARTWORK_WIDTH = 140;
const MAX_ARTWORK_WIDTH = 440;
// Beside the form, the artwork shares its column with the titles only.
const LANDSCAPE_RESERVED_HEIGHT = 130;

/**
 * The frame of the screens before sign-in: artwork and titles, then the form in
 * `children`, beside them in landscape. The artwork shrinks or is omitted to
 * leave `reservedHeight`, scaled with the text, for the rest.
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
  const bottomInset = useBottomInset();
  const { height, fontScale, isTablet, isLandscape } = useWindowLayout();
  const freeHeight =
    height -
    (isLandscape ? LANDSCAPE_RESERVED_HEIGHT : reservedHeight) * fontScale;
  const artworkWidth = Math.min(
    Math.max(freeHeight, MIN_ARTWORK_WIDTH),
    MAX_ARTWORK_WIDTH,
  );
  const hasFooter = !isTablet && !isLandscape;
  const columnStyle = [styles.column, isLandscape && styles.sideColumn];

  return (
    <Screen
      footer={
        hasFooter && (
          <View style={[styles.actions, styles.footerActions]}>{actions}</View>
        )
      }
    >
      <FormScrollView
        contentContainerStyle={[
          styles.scrollContent,
          !hasFooter && [styles.centered, { paddingBottom: bottomInset }],
        ]}
      >
        <View style={[styles.content, isLandscape && styles.sideBySide]}>
          <View style={columnStyle}>
            {freeHeight >= MIN_FREE_HEIGHT && (
              <PrintFan
                left={<MountainScene />}
                center={<SunsetScene />}
                right={<LighthouseScene />}
                style={[styles.artwork, { width: artworkWidth }]}
              />
            )}
            <View>
              <FittedHeading variant={titleVariant} text={title} />
              {subtitle}
            </View>
          </View>
          <View style={columnStyle}>
            {children}
            {!hasFooter && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
      </FormScrollView>
    </Screen>
  );
}
