import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from '../fakes';
import { seedAccount } from './seedAccount';

/** Renders the whole app, signed in to an account that holds the given rows. */
export const renderApp = async ({
  services = createFakeServices(),
  ...account
} = {}) => {
  // With real timers, a slow machine could outlast a toast and its Undo.
  jest.useFakeTimers();
  await seedAccount(services, account);
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return { services };
};
