import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../../test/jest/render';
import { RecyclingList } from './RecyclingList';

function buildList(data) {
  return (
    <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the late layout event of a row that was removed', async () => {
  await renderWithProviders(buildList(['first', 'second']));
  const onLayout = findLayoutHandler(await screen.findByText('second'));

  screen.rerender(buildList(['first']));

  const event = { nativeEvent: { layout: { width: 100, height: 50 } } };
  expect(() => act(() => onLayout(event))).not.toThrow();
});
