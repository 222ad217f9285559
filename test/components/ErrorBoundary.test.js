import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import ErrorBoundary from '../../src/components/ErrorBoundary';
import { i18n } from '../../src/i18n';

const renderFailingChild = () => {
  const child = { error: new Error('Render failed') };
  const onError = jest.fn();
  const Child = () => {
    if (child.error) {
      throw child.error;
    }
    return <Text>Recovered</Text>;
  };
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary onError={onError}>
        <Child />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return { child, onError };
};

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('shows the recovery screen after a render error', async () => {
  renderFailingChild();

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test('reports the render error', async () => {
  const { child, onError } = renderFailingChild();
  await screen.findByText('Something went wrong');

  expect(onError).toHaveBeenCalledWith(child.error);
});

test('renders the app again on Try again', async () => {
  const { child } = renderFailingChild();
  child.error = null;

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
