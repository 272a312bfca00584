import { render, screen } from '@testing-library/react-native';

import { ListCell, ListRefContext } from './ListCell';

const layouts = [{ x: 0, y: 0, width: 390, height: 80 }];
const listRef = { current: { getLayout: (index: number) => layouts[index] } };

it.each([
  ['forwards the layout event of a row in the list', 0, 1],
  ['drops the layout event of a removed row', 1, 0],
])('%s', (_, index, expectedCallCount) => {
  const onLayout = jest.fn();
  render(
    <ListRefContext value={listRef}>
      <ListCell testID="cell" index={index} onLayout={onLayout} />
    </ListRefContext>,
  );

  screen.getByTestId('cell').props.onLayout({ nativeEvent: { layout: layouts[0] } });

  expect(onLayout).toHaveBeenCalledTimes(expectedCallCount);
});
