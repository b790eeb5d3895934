import { type ReactElement, useEffect, useState } from 'react';

import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { Skeleton } from '../../src/components/common/Skeleton';
import { DIARY_SKELETON_HEIGHTS } from '../../src/components/diary/DiaryList';
import { useDependencies } from '../../src/hooks/useServices';

/** A returning user sees the diary's placeholders while it opens. A new user keeps the splash. */
export function LoadingScreen(): ReactElement {
  const { disclaimerCache, hideSplashScreen, logError } = useDependencies();
  const [isReturningUser, setIsReturningUser] = useState(false);

  useEffect(() => {
    disclaimerCache.isAccepted().then(setIsReturningUser, logError);
  }, [disclaimerCache, logError]);

  useEffect(() => {
    if (isReturningUser) hideSplashScreen();
  }, [hideSplashScreen, isReturningUser]);

  return (
    <Screen>
      {isReturningUser && (
        <>
          <ScreenTitle title="Diary" />
          <Skeleton cardHeights={DIARY_SKELETON_HEIGHTS} />
        </>
      )}
    </Screen>
  );
}
