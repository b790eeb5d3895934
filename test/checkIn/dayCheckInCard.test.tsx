import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { DayCheckInCard } from '../../src/components/checkIn/DayCheckInCard';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { DependenciesContext, RuntimeContext } from '../../src/hooks/useServices';
import { startAppRuntime } from '../../src/stores/appRuntime';
import { pressButton, runAndSettle } from '../support/app';
import { buildCheckIn } from '../support/builders';
import { createTestDevice, type DeviceOptions } from '../support/device';
import { listStoredCheckIns, selectScore } from './support';

const Stack = createNativeStackNavigator();
const PAST_DATE = '2026-01-10';

/** Renders the card alone, because the calendar cannot open a future day. */
async function renderDayCard(isoDate: string, options?: DeviceOptions) {
  const device = await createTestDevice(options);
  const runtime = await startAppRuntime(device);
  render(
    <DependenciesContext value={device}>
      <RuntimeContext value={runtime}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Day">
              {() => <DayCheckInCard day={parseIsoDate(isoDate)} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </RuntimeContext>
    </DependenciesContext>,
  );
  await runAndSettle();
  return device;
}

test.each([PAST_DATE, '2026-01-18'])('sets the score of %s at noon on 2026-01-18', async (date) => {
  const device = await renderDayCard(date);

  await selectScore(6);

  expect(await listStoredCheckIns(device)).toEqual([{ date, score: 6, hasSore: false }]);
});

test('changes a stored score', async () => {
  const device = await renderDayCard(PAST_DATE, { checkIns: [buildCheckIn(PAST_DATE)] });
  expect(screen.getByRole('radio', { name: 'Daily score 3' })).toBeChecked();

  await selectScore(9);

  expect(await listStoredCheckIns(device)).toMatchObject([{ date: PAST_DATE, score: 9 }]);
});

test('clears the score and the sore', async () => {
  const checkIns = [buildCheckIn(PAST_DATE, { hasSore: true })];
  const device = await renderDayCard(PAST_DATE, { checkIns });

  await pressButton('Clear answer');

  expect(await listStoredCheckIns(device)).toEqual([]);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('renders nothing for a future day', async () => {
  await renderDayCard('2026-01-19');

  expect(screen.queryByText('Daily score')).toBeNull();
});

test('renders nothing for an unanswered day when dailyScoreOn is false', async () => {
  await renderDayCard(PAST_DATE, { settings: { dailyScoreOn: false } });

  expect(screen.queryByText('Daily score')).toBeNull();
});

test('shows an existing answer when dailyScoreOn is false', async () => {
  await renderDayCard(PAST_DATE, {
    settings: { dailyScoreOn: false },
    checkIns: [buildCheckIn(PAST_DATE)],
  });

  expect(screen.getByRole('radio', { name: 'Daily score 3' })).toBeChecked();
});
