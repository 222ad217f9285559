import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { press, pressButton } from '../helpers/userActions';

const PACKET = { id: '00000000-0000-4000-8000-000000000001', name: 'Leek' };

const openExport = async account => {
  const { services } = await renderApp(account);
  await press('tab', 'Settings');
  await pressButton('Export my seeds');
  return services.fileSharer;
};

const shareFile = async (fileSharer, name) => {
  await pressButton(name);
  await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
  return fileSharer.sharedFiles[0];
};

test('shares the packets as a dated CSV file', async () => {
  const fileSharer = await openExport({ packets: [PACKET] });

  expect(await shareFile(fileSharer, 'Export packets')).toEqual({
    fileName: expect.stringMatching(/^sowshelf-packets-\d{4}-\d\d-\d\d\.csv$/),
    mimeType: 'text/csv',
    text: expect.stringContaining('\r\nLeek,'),
  });
});

test('shares the plans with their history', async () => {
  const plan = { packetId: PACKET.id, date: '2026-03-01', method: 'indoor' };
  const fileSharer = await openExport({
    packets: [PACKET],
    plans: [{ ...plan, status: 'done' }],
  });

  const { text } = await shareFile(fileSharer, 'Export plans');

  expect(text).toContain('2026-03-01,Leek,,Indoors,Sown');
});

test('plans cannot be exported while there are none', async () => {
  await openExport({ packets: [PACKET] });

  expect(screen.getByRole('button', { name: 'Export plans' })).toBeDisabled();
});

test('an empty library has nothing to export', async () => {
  await openExport();

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

test('a failed share is shown', async () => {
  const fileSharer = await openExport({ packets: [PACKET] });
  fileSharer.setShareError(new Error('ENOSPC'));

  await pressButton('Export packets');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
