import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Text } from '@/components/atoms';
import { ListRow, Sheet } from '@/components/molecules';
import { useUsersQuery } from '@/services';
import { useStores } from '@/store';
import { ListStatus } from '../ListStatus/ListStatus';
import { useStyles } from './styles';

const AVATAR_SIZE = 36;

export function MemberSheet({ memberIds, onChange, onClose }) {
  const { t } = useTranslation('albumForm');
  const styles = useStyles();
  const { session } = useStores();
  const usersQuery = useUsersQuery();
  const otherUsers = usersQuery.data?.filter(
    user => user.id !== session.userId,
  );

  function toggleMember(userId) {
    onChange(
      memberIds.includes(userId)
        ? memberIds.filter(memberId => memberId !== userId)
        : [...memberIds, userId],
    );
  }

  return (
    <Sheet
      title={t('audience.label')}
      onClose={onClose}
      footer={
        <Button variant="primary" label={t('common:done')} onPress={onClose} />
      }
    >
      <View>
        <Text color="textMuted" style={styles.hint}>
          {t('members.hint')}
        </Text>
        {!otherUsers && <ListStatus query={usersQuery} />}
        {otherUsers?.length === 0 && <ListStatus message={t('members.none')} />}
        {otherUsers?.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            accessibilityLabel={displayName}
            leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
            isChecked={memberIds.includes(id)}
            onPress={() => toggleMember(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
