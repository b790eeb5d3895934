import { parseReportArguments } from '../../dev/scripts/parseReportArguments';
import { buildRange } from '../support/builders';

const PATHS = '--input diary.json --output-directory output';

test('parses the required arguments', () => {
  expect(
    parseReportArguments(`${PATHS} --from 2026-01-05 --to 2026-01-11`.split(' ')),
  ).toMatchObject({
    inputPath: 'diary.json',
    outputDirectory: 'output',
    range: buildRange('2026-01-05', '2026-01-11'),
  });
});

test.each([
  ['--from 2026-01-05', '--to is required'],
  ['--from 2026-02-30 --to 2026-03-01', 'received "2026-02-30"'],
  ['--from 2026-01-11 --to 2026-01-05', '--from must not be after --to'],
  ['--from 2026-01-05 --to 2026-01-11 --region usa', '--region must be 2 capital letters'],
])('rejects %s', (args, expectedMessage) => {
  expect(() => parseReportArguments(`${PATHS} ${args}`.split(' '))).toThrow(expectedMessage);
});
