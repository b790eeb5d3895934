import type { ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import { PhotoPager } from '../../src/components/detail/PhotoPager';
import type { ScreenProps } from '../routes';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  return (
    <Screen
      isScrollable={false}
      footer={<Button variant="secondary" label="Close" onPress={() => navigation.goBack()} />}
    >
      <PhotoPager {...route.params} />
    </Screen>
  );
}
