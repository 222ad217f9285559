import { act, fireEvent, screen } from '@testing-library/react-native';
import { updatePacket } from '../../src/store';
import { rowsPulled } from '../../src/store/accountReducer';
import { sessionExpired } from '../../src/store/sessionSlice';
import { changeAppState } from '../helpers/changeAppState';
import { fillField, pressButton } from '../helpers/userActions';
import { dispatchAction, getFirstPacket, renderDetail } from './helpers';

const CARROT = {
  id: '00000000-0000-4000-8000-00000000000a',
  name: 'Carrot',
  depthMm: 10,
  notes: 'Old note',
};

const getNotesField = () => screen.getByLabelText('Notes');

// Unlike userEvent, fireEvent lets no time pass, so the save delay cannot elapse.
const pressAtOnce = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const typeNotes = async text => {
  await renderDetail(CARROT);
  await fillField('Notes', text);
};

const deleteOnAnotherDevice = () =>
  dispatchAction(
    rowsPulled({
      packets: [],
      plans: [],
      settings: null,
      tombstones: [{ type: 'packet', id: CARROT.id }],
    }),
  );

test.each([
  ['typing pauses', () => act(() => jest.advanceTimersByTimeAsync(700))],
  ['the field loses focus', () => fireEvent(getNotesField(), 'blur')],
  ['the screen is left', () => pressAtOnce('Back')],
  ['the app goes to the background', () => changeAppState('background')],
  ['the session expires', () => dispatchAction(sessionExpired())],
])('typed notes are saved when %s', async (_event, triggerEvent) => {
  await typeNotes('Sow thinly');

  await triggerEvent();

  expect(getFirstPacket().notes).toBe('Sow thinly');
});

test('the edit form opens with the notes that were just typed', async () => {
  await typeNotes('Sow thinly');

  pressAtOnce('Edit');

  await screen.findByRole('heading', { name: 'Edit packet' });
  expect(getNotesField()).toHaveDisplayValue('Sow thinly');
});

test.each([
  ['', null],
  ['Sow\0 thinly', 'Sow thinly'],
])('typing %j stores %j', async (text, expectedNotes) => {
  await typeNotes(text);

  fireEvent(getNotesField(), 'blur');

  expect(getFirstPacket().notes).toBe(expectedNotes);
});

test('notes that change elsewhere are shown', async () => {
  await renderDetail(CARROT);

  await dispatchAction(updatePacket(CARROT.id, { notes: 'From the tablet' }));

  expect(getNotesField()).toHaveDisplayValue('From the tablet');
});

test('notes that change elsewhere do not replace unsaved text', async () => {
  await typeNotes('Sow thinly');

  await dispatchAction(updatePacket(CARROT.id, { notes: 'From the tablet' }));

  expect(getNotesField()).toHaveDisplayValue('Sow thinly');
});

describe('a packet that is deleted on another device', () => {
  test('is reported as deleted', async () => {
    await renderDetail(CARROT);

    await deleteOnAnotherDevice();

    expect(screen.getByText('This packet was deleted')).toBeVisible();
  });

  test('can be added again with the notes that were being typed', async () => {
    await typeNotes('Sow thinly');
    await deleteOnAnotherDevice();
    await act(() => jest.advanceTimersByTimeAsync(700));

    await pressButton('Add it again');

    expect(getNotesField()).toHaveDisplayValue('Sow thinly');
    expect(getFirstPacket()).toMatchObject({ name: 'Carrot', depthMm: 10 });
  });
});
