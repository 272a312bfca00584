import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RetainedView } from './RetainedView';

function createView(text: string, isHidden: boolean) {
  return (
    <RetainedView isHidden={isHidden}>
      <Text>{text}</Text>
    </RetainedView>
  );
}

beforeEach(() => {
  render(createView('first', false));
  screen.rerender(createView('second', true));
});

it('keeps its last visible children mounted while it is hidden', () => {
  expect(screen.getByText('first', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('hides its children from screen readers', () => {
  expect(screen.queryByText(/first|second/)).toBeNull();
});

it('shows the current children when it is visible again', () => {
  screen.rerender(createView('third', false));

  expect(screen.getByText('third')).toBeOnTheScreen();
});
