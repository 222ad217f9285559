import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import RecyclingList from '../../src/components/RecyclingList';

const renderItem = ({ item }) => <Text>{item}</Text>;

const findCell = element =>
  element.props.onLayout ? element : findCell(element.parent);

test('ignores the late layout event of a row that has been removed', () => {
  jest.useFakeTimers();
  render(<RecyclingList data={['Basil', 'Leek']} renderItem={renderItem} />);
  const { onLayout } = findCell(screen.getByText('Leek')).props;

  screen.rerender(<RecyclingList data={['Basil']} renderItem={renderItem} />);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 100, height: 40 } } }),
  ).not.toThrow();
});
