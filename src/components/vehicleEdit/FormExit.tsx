import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

/**
 * Guards unsaved edits, and leaves once the form is done. It stands apart so
 * that the first keystroke, which makes the form dirty, renders no other field.
 */
export function FormExit({ done }: { done: boolean }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  useDiscardGuard(isDirty && !done);
  useEffect(() => {
    if (done) {
      navigation.goBack();
    }
  }, [done, navigation]);
  return null;
}
