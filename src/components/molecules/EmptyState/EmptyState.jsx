import { ScrollView, View } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { Hatching } from '@/components/atoms/Hatching/Hatching';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useWindowLayout } from '@/theme';
import { PrintFan } from '../PrintFan/PrintFan';
import { useStyles } from './styles';

const LARGE_ARTWORK_MIN_HEIGHT = 700;
const MAX_TEXT_WIDTH = 290;

/**
 * `action` holds the props of a Button, primary unless it says otherwise.
 * `isArtworkOptional` omits the artwork where it would push the text out of a
 * small window, as below an album's summary.
 */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  isArtworkOptional = false,
  refreshControl,
}) {
  const styles = useStyles();
  const { height, fontScale, isShort } = useWindowLayout();
  const isSmallWindow = height < LARGE_ARTWORK_MIN_HEIGHT * fontScale;
  // In landscape the artwork is beside the text, and takes no height from it.
  const isArtworkHidden = isArtworkOptional && isSmallWindow && !isShort;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, isShort && styles.sideBySide]}
    >
      {!isArtworkHidden && (
        <PrintFan
          left={<Hatching />}
          center={
            <Icon icon={icon} size={44} maxFontScale={1} color={iconColor} />
          }
          right={<Hatching />}
          style={isSmallWindow ? styles.smallArtwork : styles.artwork}
        />
      )}
      <View
        style={[
          styles.texts,
          isShort && styles.sideTexts,
          { maxWidth: MAX_TEXT_WIDTH * fontScale },
        ]}
      >
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
        {action && (
          <Button variant="primary" style={styles.action} {...action} />
        )}
      </View>
    </ScrollView>
  );
}
