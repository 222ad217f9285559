import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import Sheet from '../../src/components/Sheet';
import { ModalQueueProvider } from '../../src/context/ModalQueueProvider';
import { i18n } from '../../src/i18n';
import { pressButton } from '../helpers/userActions';

const Providers = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ModalQueueProvider>{children}</ModalQueueProvider>
  </I18nextProvider>
);

const renderSheet = ({ isDirty }) => {
  const onClose = jest.fn();
  render(
    <Sheet isVisible title="Notes" isDirty={isDirty} onClose={onClose} />,
    { wrapper: Providers },
  );
  return { onClose };
};

const TwoSheets = ({
  isFirstVisible = true,
  isSecondVisible = true,
  onSecondHidden,
}) => (
  <>
    <Sheet isVisible={isFirstVisible} title="First" />
    <Sheet
      isVisible={isSecondVisible}
      title="Second"
      onHidden={onSecondHidden}
    />
  </>
);

beforeEach(() => jest.useFakeTimers());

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

test('waits while another sheet is open', async () => {
  render(<TwoSheets />, { wrapper: Providers });
  await screen.findByText('First');

  expect(screen.queryByText('Second')).toBeNull();
});

test('opens once the other sheet has hidden', async () => {
  render(<TwoSheets />, { wrapper: Providers });

  screen.rerender(<TwoSheets isFirstVisible={false} />);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('reports itself hidden when it is closed while waiting', () => {
  const onHidden = jest.fn();
  render(<TwoSheets />, { wrapper: Providers });

  screen.rerender(
    <TwoSheets isSecondVisible={false} onSecondHidden={onHidden} />,
  );

  expect(onHidden).toHaveBeenCalledTimes(1);
});
