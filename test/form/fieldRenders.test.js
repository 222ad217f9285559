import TextField from '../../src/components/TextField';
import MonthSelector from '../../src/screens/PacketForm/MonthSelector';
import { renderApp } from '../helpers/renderApp';
import { fillField, pressButton } from '../helpers/userActions';

jest.mock('../../src/components/TextField', () =>
  jest.fn(jest.requireActual('../../src/components/TextField').default),
);
jest.mock('../../src/screens/PacketForm/MonthSelector', () =>
  jest.fn(() => null),
);

const getRenderedLabels = () =>
  [...TextField.mock.calls, ...MonthSelector.mock.calls].map(
    ([{ label }]) => label,
  );

const renderEditForm = async () => {
  await renderApp({ packets: [{ name: 'Leek' }] });
  await pressButton(/^Leek/);
  await pressButton('Edit');
};

const typeAndRecord = async (label, text) => {
  jest.clearAllMocks();
  await fillField(label, text);
  return getRenderedLabels();
};

test('the first keystroke re-renders only its field', async () => {
  await renderEditForm();

  const labels = await typeAndRecord('Variety', 'M');

  expect(new Set(labels)).toEqual(new Set(['Variety']));
});

test.each(['Variety', 'Row spacing'])(
  'a later keystroke in %s renders that field once',
  async label => {
    await renderEditForm();
    await fillField(label, '4');

    expect(await typeAndRecord(label, '45')).toEqual([label]);
  },
);
