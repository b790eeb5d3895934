import { type ReactElement, useState } from 'react';

import { BackupReminderCard } from '../../src/components/backup/BackupReminderCard';
import { CheckInCard } from '../../src/components/checkIn/CheckInCard';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { DIARY_SKELETON_HEIGHTS, DiaryList } from '../../src/components/diary/DiaryList';
import { FloatingActions } from '../../src/components/diary/FloatingActions';
import { IncompleteFilter } from '../../src/components/diary/IncompleteFilter';
import { LogAttackButton } from '../../src/components/diary/LogAttackButton';
import { WeekCard } from '../../src/components/diary/WeekCard';
import { AttackNowButton } from '../../src/components/quickLog/AttackNowButton';
import { InProgressCard } from '../../src/components/quickLog/InProgressCard';
import { LocationOfferCard } from '../../src/components/temperature/LocationOfferCard';
import { useInProgressAttack } from '../../src/hooks/quickLog/useInProgressAttack';
import { useDiary } from '../../src/hooks/useDiary';

export function DiaryScreen(): ReactElement {
  // Queries resolve in hook order, so the week card never flashes before the in-progress card.
  const inProgressAttack = useInProgressAttack();
  const { query, loadNextPage, setIncompleteOnly } = useDiary();
  const [actionsHeight, setActionsHeight] = useState(0);

  if (!query.data?.overview.hasAttacks) {
    return (
      <Screen isTab>
        <ScreenTitle title="Diary" />
        <QueryView query={query} subject="your diary" skeletonHeights={DIARY_SKELETON_HEIGHTS}>
          {() => (
            <>
              <EmptyState
                title="No attacks logged yet"
                message="When your fingers or toes change color, a few taps are all it takes."
              >
                <LogAttackButton />
                <AttackNowButton />
              </EmptyState>
              <CheckInCard />
            </>
          )}
        </QueryView>
      </Screen>
    );
  }

  const { entries, overview, incompleteOnly } = query.data;
  const isTimerRunning = inProgressAttack !== null && !inProgressAttack.isExpired;
  // The button stays at first, so that a double tap does not land on "Log attack".
  const isAttackNowShown = !isTimerRunning || inProgressAttack.isJustLogged;
  return (
    <Screen isTab isScrollable={false}>
      <DiaryList
        entries={entries}
        bottomInset={actionsHeight}
        onEndReached={loadNextPage}
        header={
          <>
            <ScreenTitle title="Diary" />
            {inProgressAttack && <InProgressCard inProgressAttack={inProgressAttack} />}
            {!isTimerRunning && (
              <>
                <WeekCard overview={overview} />
                <LocationOfferCard />
                <CheckInCard />
                <BackupReminderCard />
              </>
            )}
            {overview.incompleteCount > 0 && (
              <IncompleteFilter
                incompleteCount={overview.incompleteCount}
                incompleteOnly={incompleteOnly}
                onChange={setIncompleteOnly}
              />
            )}
          </>
        }
      />
      <FloatingActions onHeightChange={setActionsHeight}>
        {isAttackNowShown && <AttackNowButton />}
        <LogAttackButton />
      </FloatingActions>
    </Screen>
  );
}
