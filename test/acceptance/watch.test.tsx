import { screen } from '@testing-library/react-native';

import { launchApp, runAndSettle } from '../support/app';
import { createTestDevice } from '../support/device';
import { buildEntryMessage, listSentMessages } from '../watch/support';

test('acceptance 12: a watch entry made with the phone off appears once, incomplete, also after a resend', async () => {
  const device = await createTestDevice();
  const message = buildEntryMessage({ zones: ['hands'], severity: 6 });
  const rowQuery = { name: 'Hands, Today, 11:30, severity 6, Incomplete' };
  device.watchLink.setStatus('ready');
  device.watchLink.receiveMessage(message);

  await launchApp(device);
  expect(await screen.findAllByRole('button', rowQuery)).toHaveLength(1);

  await runAndSettle(() => device.watchLink.receiveMessage(message));
  expect(screen.getAllByRole('button', rowQuery)).toHaveLength(1);
  expect(listSentMessages(device, 'ack')).toHaveLength(2);
});
