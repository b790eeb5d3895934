import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { deleteAllData } from '../../services/deleteAllData';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';

export function DeleteAllButton(): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'closed' | 'first' | 'final'>('closed');
  const closeSheet = (): void => setStep('closed');

  const deleteAction = useAction(async () => {
    const { isFullyErased } = await deleteAllData(services);
    showToast(
      isFullyErased
        ? { tone: 'success', message: 'All data deleted' }
        : {
            tone: 'error',
            message:
              'Your diary is deleted, but some files are left. Close and reopen Mitten to erase them.',
          },
    );
  }, "Couldn't delete your data.");

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete all data"
        onPress={() => setStep('first')}
      />
      {step === 'first' && (
        <ConfirmSheet
          title="Delete all data?"
          message="This removes your whole diary, photos, reports and settings from this phone, and clears your watch when it next syncs. Files you've shared aren't affected."
          confirmLabel="Continue"
          onConfirm={() => setStep('final')}
          onCancel={closeSheet}
        />
      )}
      {/* The buttons swap positions, so that a double tap on "Continue" keeps the data. */}
      {step === 'final' && (
        <Sheet title="This can't be undone" onClose={closeSheet}>
          <AppText color="textSecondary">
            Mitten keeps no other copy. Without a backup, your diary will be gone for good.
          </AppText>
          <Button label="Keep my data" onPress={closeSheet} />
          <Button
            variant="destructive"
            label="Delete everything"
            isBusy={deleteAction.isRunning}
            onPress={deleteAction.run}
          />
        </Sheet>
      )}
    </>
  );
}
