import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { selectAllPackets } from '../../src/store';
import { createFakeServices } from '../fakes';
import { createFakeDevice } from '../fakes/device';
import { renderApp } from '../helpers/renderApp';
import { press, pressButton } from '../helpers/userActions';

/** Renders the app on the Library, by default on 10 April 2027 in London. */
export const renderLibrary = async ({
  now = '2027-04-10T10:00:00Z',
  timeZone,
  ...account
} = {}) => {
  const services = createFakeServices({
    device: createFakeDevice({ timeZone }),
  });
  services.clock.setNow(now);
  await renderApp({ services, ...account });
  return services;
};

export const openPacket = name => pressButton(new RegExp(`^${name}`));

export const renderDetail = async (packet, options) => {
  const services = await renderLibrary({ packets: [packet], ...options });
  await openPacket(packet.name);
  await screen.findByRole('button', { name: 'More actions' });
  return services;
};

export const renderThisMonth = async options => {
  const services = await renderLibrary(options);
  await press('tab', 'This Month');
  await screen.findByRole('button', { name: 'Next month' });
  return services;
};

export const getStore = () => screen.UNSAFE_getByType(Provider).props.store;

export const getFirstPacket = () => selectAllPackets(getStore().getState())[0];

/** Dispatches as sync or another screen would. */
export const dispatchAction = action =>
  act(async () => {
    await getStore().dispatch(action);
  });

const getLabel = element =>
  element.props['aria-label'] ?? element.props.accessibilityLabel;

/** The title of each Library row on the screen. */
export const getLibraryTitles = () =>
  screen
    .queryAllByRole('button', {
      name: /^[^,]+, (Vegetable|Herb|Flower|Other),/,
    })
    .map(row => getLabel(row).split(',')[0]);

/** The `title, method` of each This Month row on the screen. */
export const getSowingTitles = () =>
  screen
    .queryAllByRole('button', { name: /^Plan it: / })
    .map(button => getLabel(button).replace('Plan it: ', ''));
