import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

export function AlbumNumber({ number }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.sign}>
        #
      </Text>
      <Text variant="title" style={styles.digits}>
        {number}
      </Text>
    </View>
  );
}
