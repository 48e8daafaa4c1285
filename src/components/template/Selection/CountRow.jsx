import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { useWindowLayout } from '@/theme';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';

// With less room than this, in text units, the button moves to its own line.
const MIN_LABEL_WIDTH = 100;

/** A count that screen readers announce, beside `children`, a link button. */
export function CountRow({ label, children }) {
  const styles = useStyles();
  const { fontScale } = useWindowLayout();
  // A count also changes while another tab or screen is in front.
  useAnnouncement(useIsFocused() && label);

  return (
    <View style={styles.countRow}>
      <Text
        role="heading"
        variant="subheading"
        style={[styles.count, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}
