import { editText } from '../../constants/text/vehicleForm';
import { useOnline } from '../../hooks/useOnline';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** Offline it is disabled, and says why. */
export function SaveButton(props: ButtonProps) {
  const online = useOnline();
  return (
    <>
      {!online && <Notice tone="amber" message={editText.offline} />}
      <Button disabled={!online} {...props} />
    </>
  );
}
