import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from '../fakes';
import { seedAccount } from './seedAccount';

/** Renders the whole app, signed in to an account that holds the given rows. */
export const renderApp = async ({
  services = createFakeServices(),
  ...account
} = {}) => {
  await seedAccount(services, account);
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return { services };
};
