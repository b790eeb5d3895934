import type { ReactElement } from 'react';

import { DayCheckInCard } from '../../src/components/checkIn/DayCheckInCard';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { AttackListItem } from '../../src/components/diary/AttackListItem';
import { NoAttacksCard } from '../../src/components/insights/NoAttacksCard';
import { formatCount } from '../../src/domain/text';
import { getYear } from '../../src/domain/time/calendar';
import { useDayEntries } from '../../src/hooks/insights/useDayEntries';
import { useDateFormatter, useToday } from '../../src/hooks/useEnvironment';
import type { ScreenProps } from '../routes';

const SKELETON_HEIGHTS = [74, 74, 280];

export function DayScreen({ route }: ScreenProps<'Day'>): ReactElement {
  const { day } = route.params;
  const query = useDayEntries(day);
  const { formatDay } = useDateFormatter();
  const isCurrentYear = getYear(day) === getYear(useToday());

  return (
    <Screen header={<NavigationBar />}>
      <ScreenTitle title={formatDay(day, isCurrentYear ? 'long' : 'longWithYear')} />
      <QueryView query={query} subject="this day" skeletonHeights={SKELETON_HEIGHTS}>
        {({ attacks, status }) => (
          <>
            {attacks.length > 0 && <SectionHeader title={formatCount(attacks.length, 'attack')} />}
            {attacks.map((attack) => (
              <AttackListItem key={attack.id} attack={attack} />
            ))}
            <DayCheckInCard day={day} />
            {status !== 'has_attacks' && <NoAttacksCard status={status} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
