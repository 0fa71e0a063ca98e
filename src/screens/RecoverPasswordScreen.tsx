import { forgotPasswordSchema } from '@lotlight/domain/account';
import { useState } from 'react';
import { EntryLayout } from '../components/account/EntryLayout';
import { emailInput } from '../components/account/inputs';
import { NewPasswordForm } from '../components/account/NewPasswordForm';
import { Button } from '../components/Button';
import { FormField } from '../components/FormField';
import { Notice } from '../components/Notice';
import { accountText } from '../constants/text/account';
import { useResetCodeRequest } from '../hooks/useAccount';
import { useAccountForm } from '../hooks/useAccountForm';
import type { ScreenProps } from '../types/navigation';

export function RecoverPasswordScreen({
  navigation,
  route,
}: ScreenProps<'RecoverPassword'>) {
  const [sentTo, setSentTo] = useState<string>();
  const requestCode = useResetCodeRequest();
  const { form, failure, submit, submitting } = useAccountForm(
    forgotPasswordSchema,
    route.params,
    request => requestCode(request).then(() => setSentTo(request.email)),
  );
  return (
    <EntryLayout
      title={accountText.recoverTitle}
      detail={sentTo ? accountText.codeSent(sentTo) : accountText.recoverDetail}
    >
      {sentTo ? (
        <NewPasswordForm email={sentTo} />
      ) : (
        <>
          <FormField
            control={form.control}
            name="email"
            {...emailInput}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          {failure && <Notice message={failure} />}
          <Button
            label={accountText.sendCode}
            busy={submitting}
            onPress={submit}
          />
        </>
      )}
      <Button
        variant="ghost"
        label={accountText.backToSignIn}
        onPress={navigation.goBack}
      />
    </EntryLayout>
  );
}
