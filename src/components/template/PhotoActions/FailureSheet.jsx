import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { RemoteImage } from '@/components/atoms/RemoteImage/RemoteImage';
import { Text } from '@/components/atoms/Text/Text';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/molecules/Sheet/Sheet';
import { getErrorMessage } from '@/utils/errors';
import { useStyles } from './styles';

const MAX_LISTED_FAILURES = 20;

/** Lists the photos that the action `actionName` failed for, with the causes. */
export function FailureSheet({ actionName, succeeded, failed, onClose }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  const unlistedCount = failed.length - MAX_LISTED_FAILURES;

  return (
    <Sheet
      title={t(`failed.${actionName}`, { count: failed.length })}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Text>
        {succeeded.length > 0 &&
          `${t(`succeeded.${actionName}`, { count: succeeded.length })}. `}
        {t('failed.stillSelected')}
      </Text>
      <View>
        {failed.slice(0, MAX_LISTED_FAILURES).map(({ photo, error }) => (
          <ListRow
            key={photo.id}
            title={photo.fileName}
            leading={
              <RemoteImage
                path={photo.thumbUrl}
                thumbHash={photo.thumbHash}
                style={styles.thumbnail}
              />
            }
          >
            <Text variant="captionBold" color="danger">
              {getErrorMessage(t, error)}
            </Text>
          </ListRow>
        ))}
      </View>
      {unlistedCount > 0 && (
        <Text color="textMuted">{t('failed.unlisted', { unlistedCount })}</Text>
      )}
    </Sheet>
  );
}
