import { googleExchangeSchema } from '@lotlight/domain/account';
import { accountText } from '../../constants/text/account';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Notice } from '../Notice';
import { EntryLayout } from './EntryLayout';
import { mailedCodeInput } from './inputs';

const schema = googleExchangeSchema.pick({ confirmation: true }).required();

export interface GoogleConfirmationProps {
  onConfirm: (code: string) => Promise<unknown>;
  onCancel: () => void;
}

export function GoogleConfirmation({
  onConfirm,
  onCancel,
}: GoogleConfirmationProps) {
  const { form, failure, submit, submitting } = useAccountForm(
    schema,
    { confirmation: '' },
    ({ confirmation }) => onConfirm(confirmation),
  );
  useAndroidBack(true, onCancel);
  return (
    <EntryLayout
      title={accountText.confirmTitle}
      detail={accountText.confirmDetail}
    >
      <FormField
        control={form.control}
        name="confirmation"
        {...mailedCodeInput}
        onSubmitEditing={submit}
      />
      {failure && <Notice message={failure} />}
      <Button label={accountText.confirm} busy={submitting} onPress={submit} />
      <Button
        variant="ghost"
        label={accountText.backToSignIn}
        onPress={onCancel}
      />
    </EntryLayout>
  );
}
