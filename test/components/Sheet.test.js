import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import Sheet from '../../src/components/Sheet';
import { i18n } from '../../src/i18n';
import { pressButton } from '../helpers/userActions';

const renderSheet = ({ isDirty }) => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Sheet isVisible title="Notes" isDirty={isDirty} onClose={onClose} />
    </I18nextProvider>,
  );
  return { onClose };
};

test('closes at once without edits', async () => {
  const { onClose } = renderSheet({ isDirty: false });

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open with edits when the grower keeps editing', async () => {
  const { onClose } = renderSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

test('closes with edits when the grower discards them', async () => {
  const { onClose } = renderSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});
