import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { accountText } from '../../constants/text/account';
import { FormField, type FormFieldProps } from '../FormField';
import { IconButton } from '../IconButton';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: FormFieldProps<Values, Output> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? accountText.passwordRule : undefined}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? accountText.hidePassword : accountText.showPassword}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
