import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { useProgressStore } from '@/stores/progressStore';

import { SCENARIO_OPTIONS, useScenarioStore } from './scenario';
import { ScenarioRow } from './ScenarioRow';

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <>
      <ScenarioRow />
      <ToastHost />
    </>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Dev scenario/ }));
});

it('offers every scenario value', () => {
  expect(screen.getAllByRole('radio')).toHaveLength(Object.values(SCENARIO_OPTIONS).flat().length);
});

it('applies the selected value', () => {
  fireEvent.press(within(screen.getByLabelText('Next purchase')).getByText('Pending'));

  expect(useScenarioStore.getState().purchase).toBe('pending');
});

it('seeds the mid-game player', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Replace my data with a mid-game player' }));

  const { quests } = useProgressStore.getState();
  expect(Object.values(quests).filter(({ status }) => status === 'active')).toHaveLength(3);
});
