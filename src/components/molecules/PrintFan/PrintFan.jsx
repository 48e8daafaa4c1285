import { View } from 'react-native';
import { Print } from '@/components/atoms/Print/Print';
import { useStyles } from './styles';

/** Three fanned prints, as decoration. `style` sets the width. */
export function PrintFan({ left, center, right, style }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.fan, style]}>
      <Print tiltDegrees={-7} style={styles.left}>
        {left}
      </Print>
      <Print tiltDegrees={6} style={styles.right}>
        {right}
      </Print>
      <Print tiltDegrees={-1} style={styles.center}>
        {center}
      </Print>
    </View>
  );
}
