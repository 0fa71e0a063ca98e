import { resetPasswordSchema } from '@lotlight/domain/account';
import { accountText } from '../../constants/text/account';
import { useResetCodeRequest } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useSignIn } from '../../hooks/useSignIn';
import { resetPassword } from '../../services/account';
import { describeError } from '../../services/http/ApiError';
import { toast } from '../../utils/toast';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Notice } from '../Notice';
import { mailedCodeInput } from './inputs';
import { PasswordField } from './PasswordField';

const schema = resetPasswordSchema.omit({ email: true });

export function NewPasswordForm({ email }: { email: string }) {
  const requestCode = useResetCodeRequest();
  const reset = useSignIn(resetPassword);
  const { form, failure, submit, submitting } = useAccountForm(
    schema,
    { code: '', password: '' },
    values => reset({ ...values, email }),
  );
  const handleResend = () =>
    requestCode({ email }).then(
      () => toast.success(accountText.resent),
      error => toast.error(describeError(error)),
    );
  return (
    <>
      <FormField control={form.control} name="code" {...mailedCodeInput} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={accountText.newPassword}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice message={failure} />}
      <Button
        label={accountText.setPassword}
        busy={submitting}
        onPress={submit}
      />
      <Button
        variant="secondary"
        label={accountText.resend}
        onPress={handleResend}
      />
    </>
  );
}
