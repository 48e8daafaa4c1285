import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { TextField } from '@/components/molecules';
import { WelcomeLayout } from '@/components/template';
import { useConnectMutation } from '@/services';
import { useStores } from '@/store';
import { getErrorAdvice, getErrorMessage } from '@/utils/errors';
import { useStyles } from './styles';

const RESERVED_HEIGHT = 420;

export function ConnectScreen({ navigation }) {
  const { t } = useTranslation('connect');
  const styles = useStyles();
  const { session } = useStores();
  const [address, setAddress] = useState(session.server?.baseUrl ?? '');
  const { mutate, reset, error, isPending } = useConnectMutation();

  function changeAddress(text) {
    setAddress(text);
    reset();
  }

  function connectToServer() {
    Keyboard.dismiss();
    mutate(address, { onSuccess: () => navigation.navigate('SignIn') });
  }

  // iOS can fail the first request to a private address while it asks for local
  // network access. The app becomes active again once that prompt is answered.
  const retryWhenActive = useEffectEvent(appState => {
    if (appState === 'active' && error?.code === 'UNREACHABLE') {
      connectToServer();
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      retryWhenActive(appState),
    );
    return () => subscription.remove();
  }, []);

  return (
    <WelcomeLayout
      title={t('appName')}
      titleVariant="display"
      subtitle={
        <Text variant="lead" color="textMuted">
          {t('tagline')}
        </Text>
      }
      reservedHeight={RESERVED_HEIGHT}
      actions={
        <Button
          variant="primary"
          label={t('connect')}
          trailingIcon={ArrowRight}
          isBusy={isPending}
          onPress={connectToServer}
          style={styles.submit}
        />
      }
    >
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        hint={t('address.hint')}
        error={error ? getErrorMessage(t, error) : undefined}
        errorAdvice={error ? getErrorAdvice(t, error) : undefined}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={connectToServer}
        // The mutation stores its server, so the text must not change under it.
        readOnly={isPending}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </WelcomeLayout>
  );
}
