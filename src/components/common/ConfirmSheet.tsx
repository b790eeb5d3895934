import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
