import { openSheetAndListEvents } from './steps';

test('an opened sheet announces its title', async () => {
  expect(await openSheetAndListEvents()).toEqual({
    focusedTitles: [],
    announcements: ['New trigger'],
  });
});
