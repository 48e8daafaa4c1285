import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip, Tag } from '@/components/atoms';
import { useStyles } from './styles';

const TILT_DEGREES = 1.5;

export function PeopleRow({ people, isDisabled, onSearch, onEdit }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();

  return (
    <View style={styles.chips}>
      {people.map((person, index) => (
        <Pressable
          key={person}
          role="button"
          aria-label={t('info.searchFor', { value: person })}
          onPress={() => onSearch({ person })}
          style={({ pressed }) => [styles.person, pressed && styles.pressed]}
        >
          <Tag
            label={person}
            tiltDegrees={index % 2 === 0 ? -TILT_DEGREES : TILT_DEGREES}
            style={styles.personTag}
          />
        </Pressable>
      ))}
      <Chip
        icon={Plus}
        label={t('info.addPerson')}
        isDisabled={isDisabled}
        onPress={onEdit}
      />
    </View>
  );
}
