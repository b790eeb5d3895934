import type { ReactElement } from 'react';

import { Card } from '../common/Card';
import { InlineMessage } from '../common/InlineMessage';

/** Belongs in the scrolling content. In the footer, large text would fill the screen. */
export function ErrorCard({ message }: { message: string | null }): ReactElement | null {
  if (message === null) return null;
  return (
    <Card tone="error">
      <InlineMessage tone="error" message={message} />
    </Card>
  );
}
