import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Skeleton, Text } from '@/components/atoms';
import { Columns, SectionHeading } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useMeQuery } from '@/services';
import { useStores } from '@/store';
import { CacheRow } from './CacheRow/CacheRow';
import { LibrarySection } from './LibrarySection/LibrarySection';
import { NotificationsRow } from './NotificationsRow/NotificationsRow';
import { SignOutButton } from './SignOutButton/SignOutButton';
import { useStyles } from './styles';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const SettingsScreen = observer(function SettingsScreen() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { server } = useStores().session;
  const { data: me, isPending, refetch } = useMeQuery();
  useRefetchOnFocus(refetch);

  return (
    <Screen isScrollable hasColumns header={<Header title={t('title')} />}>
      <View style={styles.user}>
        {me && <Avatar name={me.displayName} />}
        {isPending && <Skeleton style={styles.avatarSkeleton} />}
        <View style={styles.userTexts}>
          {me && <Text variant="heading">{me.displayName}</Text>}
          {isPending && <Skeleton style={styles.nameSkeleton} />}
          <Text color="textMuted">
            {t('signedInTo', { siteName: server.siteName })}
          </Text>
        </View>
      </View>

      <Columns
        left={
          <View style={styles.section}>
            <SectionHeading isSmall title={t('thisPhone')} />
            <NotificationsRow />
            <CacheRow style={styles.lastRow} />
          </View>
        }
        right={
          <>
            <LibrarySection hasPassword={me?.hasPassword} />
            <SignOutButton />
          </>
        }
      />
    </Screen>
  );
});
