import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="outline" label="Cancel" onPress={onClose} />
    </BottomSheet>
  );
}
