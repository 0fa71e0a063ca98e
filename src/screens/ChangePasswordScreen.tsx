import { changePasswordSchema } from '@lotlight/domain/account';
import { PasswordField } from '../components/account/PasswordField';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormLayout } from '../components/FormLayout';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { accountText } from '../constants/text/account';
import { usePasswordChange } from '../hooks/useAccount';
import { useAccountForm } from '../hooks/useAccountForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { ScreenProps } from '../types/navigation';
import { toast } from '../utils/toast';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const changePassword = usePasswordChange();
  const { form, failure, submit, submitting } = useAccountForm(
    changePasswordSchema,
    { currentPassword: '', password: '' },
    async change => {
      await changePassword(change);
      toast.success(accountText.passwordChanged);
      allowLeaving();
      navigation.goBack();
    },
  );
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen back>
      <FormLayout
        actions={
          <Button
            label={accountText.savePassword}
            busy={submitting}
            onPress={submit}
          />
        }
      >
        <AppText variant="headline">{accountText.changePassword}</AppText>
        <AppText color="textSecondary">
          {accountText.changePasswordDetail}
        </AppText>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={accountText.currentPassword}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={accountText.newPassword}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {failure && <Notice message={failure} />}
      </FormLayout>
    </Screen>
  );
}
