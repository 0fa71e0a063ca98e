import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { commonText } from '../constants/text/common';
import { confirm } from '../stores/dialog';
import { hasUnsavedEdits, holdUnsavedEdits } from '../stores/unsavedEdits';

const confirmDiscard = () =>
  confirm({
    title: commonText.discardTitle,
    message: commonText.discardMessage,
    confirmLabel: commonText.discard,
    cancelLabel: commonText.keepEditing,
    destructive: true,
  });

/** Resolves to true if no form has unsaved edits, or if the user discards them. */
export const confirmDiscardIfDirty = async () =>
  !hasUnsavedEdits() || confirmDiscard();

/** Asks before unsaved edits are lost to leaving the screen or the dealership. */
export function useDiscardGuard(dirty: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => (dirty ? holdUnsavedEdits() : undefined), [dirty]);

  return {
    /** Call it once the edits are saved, before leaving. */
    allowLeaving: () => {
      allowed.current = true;
    },
  };
}
