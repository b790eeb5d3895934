import type { ReactElement } from 'react';

import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../domain/labels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function DisclaimerCard(): ReactElement {
  return (
    <Card title={DISCLAIMER_TITLE}>
      <AppText variant="small" color="textSecondary">
        {DISCLAIMER_TEXT}
      </AppText>
    </Card>
  );
}
