import { loginSchema } from '@homeroll/common/schemas/account';
import {
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
} from '@homeroll/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import {
  FormTextField,
  Notice,
  RequestErrorMessage,
} from '@/components/molecules';
import { WelcomeLayout } from '@/components/template';
import {
  useServerInfoQuery,
  useSignInMutation,
  useSsoSignInMutation,
} from '@/services';
import { useStores } from '@/store';
import { useStyles } from './styles';

const RESERVED_HEIGHT = 560;
// A longer siteName in large type would push the form off the screen.
const MAX_LARGE_TITLE_LENGTH = 30;

export const SignInScreen = observer(function SignInScreen({ navigation }) {
  const { t } = useTranslation('connect');
  const styles = useStyles();
  const { server, hasExpired } = useStores().session;
  // Updates `server`, whose siteName and ssoEnabled date from the last Connect.
  useServerInfoQuery();
  const passwordSignIn = useSignInMutation();
  const ssoSignIn = useSsoSignInMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { username: '', password: '' },
  });
  const error = passwordSignIn.error ?? ssoSignIn.error;

  const signInWithPassword = handleSubmit(credentials => {
    // The keyboard's submit key stays enabled while the button is not.
    if (passwordSignIn.isPending || ssoSignIn.isPending) {
      return;
    }
    Keyboard.dismiss();
    ssoSignIn.reset();
    passwordSignIn.mutate(credentials);
  });

  function signInWithSso() {
    passwordSignIn.reset();
    ssoSignIn.mutate();
  }

  return (
    <WelcomeLayout
      title={server.siteName}
      titleVariant={
        server.siteName.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
      }
      subtitle={
        <View style={styles.serverRow}>
          <Text color="textMuted" style={styles.address}>
            {server.baseUrl}
          </Text>
          <Button
            variant="link"
            label={t('signIn.changeServer')}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
      reservedHeight={RESERVED_HEIGHT}
      actions={
        <>
          {server.ssoEnabled && (
            <Button
              label={t('signIn.sso')}
              icon={KeyRound}
              isBusy={ssoSignIn.isPending}
              isDisabled={passwordSignIn.isPending}
              onPress={signInWithSso}
            />
          )}
          <Button
            variant="primary"
            label={t('signIn.submit')}
            isBusy={passwordSignIn.isPending}
            isDisabled={ssoSignIn.isPending}
            onPress={signInWithPassword}
            style={styles.submit}
          />
        </>
      }
    >
      {error && <RequestErrorMessage error={error} />}
      {hasExpired && !error && (
        <Notice icon={Clock} message={t('errors:messages.SESSION_EXPIRED')} />
      )}
      <FormTextField
        control={control}
        name="username"
        label={t('signIn.username')}
        invalidMessage={t('signIn.usernameRequired')}
        onSubmitEditing={() => setFocus('password')}
        maxLength={MAX_USERNAME_LENGTH}
        submitBehavior="submit"
        enterKeyHint="next"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="password"
        isPassword
        label={t('signIn.password')}
        hint={t('signIn.passwordHint')}
        invalidMessage={t('signIn.passwordRequired')}
        onSubmitEditing={signInWithPassword}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="go"
        autoComplete="current-password"
      />
    </WelcomeLayout>
  );
});
