import type { ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { NewerSchemaError } from '../../src/data/migrations';
import { formatFailureMessage } from '../../src/domain/errorMessages';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  if (error instanceof NewerSchemaError) {
    return (
      <Screen>
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Update Mitten to open your diary"
          message="Your diary was saved by a newer version of Mitten. It hasn't been changed, and will open once you update the app."
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't open your diary"
        message={formatFailureMessage(
          "Your entries haven't been changed. Keep Mitten installed, because removing it also removes them.",
          error,
        )}
      />
    </Screen>
  );
}
