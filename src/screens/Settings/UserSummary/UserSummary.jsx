import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Skeleton, Text } from '@/components/atoms';
import { useMeQuery } from '@/services';
import { useStores } from '@/store';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useStyles } from './styles';

export const UserSummary = observer(function UserSummary() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { server } = useStores().session;
  const { data: me, isPending, refetch } = useMeQuery();
  useRefetchOnFocus(refetch);

  return (
    <View accessible style={styles.row}>
      {me && <Avatar name={me.displayName} />}
      {isPending && <Skeleton style={styles.avatarSkeleton} />}
      <View style={styles.texts}>
        {me && <Text variant="heading">{me.displayName}</Text>}
        {isPending && <Skeleton style={styles.nameSkeleton} />}
        <Text color="textMuted">
          {t('signedInTo', { siteName: server.siteName })}
        </Text>
      </View>
    </View>
  );
});
