import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {advanceTime} from '../../../test/render';
import {VirtualList} from '.';

const createList = names => (
  <VirtualList
    data={names}
    keyExtractor={name => name}
    renderItem={({item}) => <Text>{item}</Text>}
  />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event of a row that has since been removed is ignored', async () => {
  render(createList(['Ava', 'Maya', 'Priya']));
  await advanceTime(100);
  const handleLayout = findLayoutHandler(screen.getByText('Priya'));
  screen.rerender(createList(['Ava']));
  await advanceTime(100);

  expect(() =>
    act(() => handleLayout({nativeEvent: {layout: {width: 390, height: 60}}})),
  ).not.toThrow();
});
