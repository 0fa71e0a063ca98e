import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { photoText } from '../../constants/text/photos';
import { OptionSheet, type SheetOption } from '../OptionSheet';

interface PhotoMenuProps {
  visible: boolean;
  index: number;
  count: number;
  canMoveTo: (index: number) => boolean;
  onMove: (to: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** What dragging does, for those who cannot or would rather not drag. */
export function PhotoMenu({
  visible,
  index,
  count,
  canMoveTo,
  onMove,
  onDelete,
  onClose,
}: PhotoMenuProps) {
  const moves = [
    { value: 0, icon: Star, label: photoText.makeCover },
    { value: index - 1, icon: ArrowLeft, label: photoText.moveEarlier },
    { value: index + 1, icon: ArrowRight, label: photoText.moveLater },
  ].filter(({ value }) => value !== index && canMoveTo(value));
  const options: SheetOption<number | 'delete'>[] = [
    ...moves,
    { value: 'delete', icon: Trash, label: photoText.deleteOne },
  ];
  return (
    <OptionSheet
      visible={visible}
      title={photoText.position(index, count)}
      options={options}
      onSelect={choice => (choice === 'delete' ? onDelete() : onMove(choice))}
      onClose={onClose}
    />
  );
}
