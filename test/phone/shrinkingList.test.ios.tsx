import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

const Cell = (props) => <View {...props} testID={`cell ${props.index}`} />;
const listOf = (rows) => (
  <FlashList
    data={rows}
    CellRendererComponent={Cell}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

// Fails without the patch of FlashList.
test('a list survives the late measurement of a row that has just left it', () => {
  jest.useFakeTimers();
  render(listOf(['stays', 'goes']));
  const { onLayout } = screen.getByTestId('cell 1').props;

  screen.rerender(listOf(['stays']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
  expect(screen.queryByText('goes')).toBeNull();
});
