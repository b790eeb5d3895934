import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { ErrorCard } from './ErrorCard';

/** `errorMessage` is the reason why the previous file was refused. */
export function RestoreIntro({ errorMessage }: { errorMessage: string | null }): ReactElement {
  if (errorMessage === null) {
    return (
      <EmptyState
        icon="download-outline"
        title="Bring your diary back"
        message="Choose the zip file that Mitten made, or the diary.json inside it. You'll see what it holds before anything changes."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't use this file"
      message="Your diary hasn't been changed."
    >
      <ErrorCard message={errorMessage} />
    </EmptyState>
  );
}
