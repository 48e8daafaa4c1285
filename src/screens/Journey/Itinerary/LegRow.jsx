import { getDistanceKm } from '@homeroll/common/journey/distance';
import { STROKES_BY_MODE } from '@homeroll/common/journey/lines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon, Text } from '@/components/atoms';
import { ICONS_BY_MODE } from '@/components/atoms/ModeBadge/modeIcons';
import { formatDistance } from '@/components/molecules/AlbumMap/describeJourney';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

/** The connector has the leg's line style, so the list is the map's legend. */
export function LegRow({ mode, from, to }) {
  const { t } = useTranslation('journey');
  const { colors } = useTheme();
  const styles = useStyles();
  const distance = formatDistance(t, getDistanceKm(from, to));

  return (
    <View style={styles.leg}>
      <View aria-hidden style={styles.connector}>
        <Svg width="100%" height="100%" style={styles.connectorLine}>
          {STROKES_BY_MODE[mode].map(({ color, width, dashPattern, cap }) => (
            <Line
              key={color}
              x1="50%"
              x2="50%"
              y1={0}
              y2="100%"
              stroke={colors[color]}
              strokeWidth={width}
              strokeDasharray={dashPattern}
              strokeLinecap={cap}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legDetails}>
        <Icon icon={ICONS_BY_MODE[mode]} size={15} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {`${t(`modes.${mode}`)} · ${distance}`}
        </Text>
      </View>
    </View>
  );
}
