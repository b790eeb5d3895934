import { openSheetAndListEvents } from './steps';

test("an opened sheet takes VoiceOver's focus", async () => {
  expect(await openSheetAndListEvents()).toEqual({
    focusedTitles: ['New trigger'],
    announcements: [],
  });
});
