import type { Lead } from '@lotlight/domain/lead';
import { LIMITS } from '@lotlight/domain/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { leadText } from '../../constants/text/leads';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLogActivity } from '../../hooks/useLeadWrites';
import { useSinglePress } from '../../hooks/useSinglePress';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

export function NoteField({ lead }: { lead: Lead }) {
  const [note, setNote] = useState('');
  const { submit } = useLogActivity(lead);
  const text = note.trim();
  useDiscardGuard(text !== '');

  const { handlePress, running } = useSinglePress(async () => {
    if (await submit({ type: 'note', text })) {
      // Whatever was typed while it was being saved stays.
      setNote(typed => typed.replace(note, '').trimStart());
    }
  });

  return (
    <TextField
      multiline
      numberOfLines={2}
      label={leadText.note}
      placeholder={leadText.noteHint}
      maxLength={LIMITS.note}
      value={note}
      onChangeText={setNote}
      trailing={
        <IconButton
          variant="accent"
          icon={ArrowUp}
          label={leadText.addNote}
          disabled={!text || running}
          onPress={handlePress}
        />
      }
    />
  );
}
