import './helpers/nativeModules';
import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { services } from '../../src/services';
import { createFakeServices } from '../fakes';
import { seedAccount } from '../helpers/seedAccount';

// The development wrapper of registerRootComponent needs Metro.
jest.mock('expo/src/launch/withDevTools', () => ({
  withDevTools: component => component,
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

require('../../index');

const renderRootComponent = () => {
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'main',
  );
  const Root = getComponent();
  render(<Root />);
};

beforeEach(async () => {
  const { keyValueStorage } = services;
  await keyValueStorage.multiRemove(await keyValueStorage.getAllKeys());
});

test('a first launch with the real adapters shows the sign-in screen', async () => {
  renderRootComponent();

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a later launch with the real adapters restores the session', async () => {
  await seedAccount(services);

  renderRootComponent();

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

test('the entry file registers the background notification handler', () => {
  expect(onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('every adapter function also exists on its fake', () => {
  const fakes = createFakeServices();

  const missingNames = Object.entries(services)
    .filter(([, service]) => typeof service === 'object')
    .flatMap(([serviceName, service]) =>
      Object.keys(service)
        .filter(name => !fakes[serviceName][name])
        .map(name => `${serviceName}.${name}`),
    );

  expect(missingNames).toEqual([]);
});
