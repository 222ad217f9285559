import { screen } from '@testing-library/react-native';
import { pressButton } from './userActions';

export const openScan = () => pressButton(/^Scan/);

/** On the Scan screen, photographs a front that reads `lines` and opens Review. */
export const scanFront = async (services, lines) => {
  services.textRecognizer.queueLines(lines);
  await pressButton('Take photo');
  await pressButton('Skip');
  await screen.findByRole('heading', { name: 'Review' });
};

export const getCheckedMonths = windowLabel =>
  screen
    .queryAllByRole('checkbox', {
      name: new RegExp(`^${windowLabel},`),
      checked: true,
    })
    .map(month => month.props.accessibilityLabel.split(', ')[1]);
