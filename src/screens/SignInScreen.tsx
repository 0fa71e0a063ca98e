import { loginSchema } from '@lotlight/domain/account';
import { StyleSheet, View } from 'react-native';
import { EntryLayout } from '../components/account/EntryLayout';
import { GoogleConfirmation } from '../components/account/GoogleConfirmation';
import { emailInput } from '../components/account/inputs';
import { PasswordField } from '../components/account/PasswordField';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormField } from '../components/FormField';
import { Notice } from '../components/Notice';
import { accountText } from '../constants/text/account';
import { colors, sizes, space } from '../constants/theme';
import { useAccountForm } from '../hooks/useAccountForm';
import { useGoogleSignIn } from '../hooks/useGoogleSignIn';
import { useSignIn } from '../hooks/useSignIn';
import { logIn } from '../services/account';
import { useSession } from '../stores/session';
import type { ScreenProps } from '../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const expired = useSession(state => state.expired);
  const google = useGoogleSignIn();
  const signIn = useSignIn(logIn);
  const { form, failure, clearFailure, submit, submitting } = useAccountForm(
    loginSchema,
    { email: '', password: '' },
    credentials => {
      google.clearNotice();
      return signIn(credentials);
    },
  );
  const handleGoogle = () => {
    clearFailure();
    return google.start();
  };
  const handleForgot = () =>
    navigation.navigate('RecoverPassword', { email: form.getValues('email') });

  if (google.confirm) {
    return (
      <GoogleConfirmation
        onConfirm={google.confirm}
        onCancel={google.abandon}
      />
    );
  }
  return (
    <EntryLayout title={accountText.welcome} detail={accountText.welcomeDetail}>
      {expired && <Notice tone="amber" message={accountText.sessionExpired} />}
      <FormField
        control={form.control}
        name="email"
        {...emailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={accountText.password}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        compact
        variant="ghost"
        label={accountText.forgot}
        onPress={handleForgot}
        style={styles.forgot}
      />
      {failure && <Notice message={failure} />}
      {google.notice && <Notice {...google.notice} />}
      <Button label={accountText.signIn} busy={submitting} onPress={submit} />
      <View aria-hidden style={styles.divider}>
        <View style={styles.rule} />
        <AppText variant="caption" color="textSecondary">
          {accountText.or}
        </AppText>
        <View style={styles.rule} />
      </View>
      <Button
        variant="secondary"
        label={accountText.google}
        busy={google.busy}
        onPress={handleGoogle}
      />
    </EntryLayout>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', margin: -space.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: {
    flex: 1,
    height: sizes.hairline,
    backgroundColor: colors.hairlineStrong,
  },
});
