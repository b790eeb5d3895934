import { printToFileAsync } from 'expo-print';

import { printer } from '../../src/platform/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const A4_PAGE = { width: 595.28, height: 841.89, margin: 36 };

test('prints at the page size in whole points, with margins and unscaled text', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
  expect(await printer.printToPdf('<p>Hi</p>', A4_PAGE)).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Hi</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('rejects when the reply has no uri', async () => {
  printToFileAsync.mockResolvedValue({});
  await expect(printer.printToPdf('', A4_PAGE)).rejects.toThrow('without a uri');
});
