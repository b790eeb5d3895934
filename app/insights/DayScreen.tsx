import type { ReactElement } from 'react';

import { DayCheckInCard } from '../../src/components/checkIn/DayCheckInCard';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { DayAttacks } from '../../src/components/insights/DayAttacks';
import { getYear } from '../../src/domain/time/calendar';
import { useDayEntries } from '../../src/hooks/useDayEntries';
import { useDateFormatter, useToday } from '../../src/hooks/useEnvironment';
import type { ScreenProps } from '../routes';

const SKELETON_HEIGHTS = [240, 74, 74];

export function DayScreen({ route }: ScreenProps<'Day'>): ReactElement {
  const { day } = route.params;
  const query = useDayEntries(day);
  const { formatDay } = useDateFormatter();
  const isCurrentYear = getYear(day) === getYear(useToday());

  return (
    <Screen header={<NavigationBar />}>
      <ScreenTitle title={formatDay(day, isCurrentYear ? 'long' : 'longWithYear')} />
      <QueryView query={query} subject="this day" skeletonHeights={SKELETON_HEIGHTS}>
        {(entries) => (
          <>
            <DayCheckInCard day={day} />
            <DayAttacks {...entries} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
