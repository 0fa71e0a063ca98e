import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { commonText } from '../../constants/text/common';
import { wizardText } from '../../constants/text/wizard';
import { isBlank } from '../../utils/draft';
import { toast } from '../../utils/toast';
import { IconButton } from '../IconButton';

export interface DraftActionsProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DraftActions({ onDiscard, onClose }: DraftActionsProps) {
  const blank = useWatch({ compute: isBlank });
  const handleClose = () => {
    if (!blank) {
      toast.info(wizardText.draftKept);
    }
    onClose();
  };
  return (
    <>
      {!blank && (
        <IconButton
          variant="raised"
          icon={Trash}
          label={wizardText.discardDraft}
          onPress={onDiscard}
        />
      )}
      <IconButton
        variant="raised"
        icon={X}
        label={commonText.close}
        onPress={handleClose}
      />
    </>
  );
}
