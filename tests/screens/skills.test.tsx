import { screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { SkillRanks } from '@/types/skill';

import { pressRole, renderApp, typeText } from '../support/renderApp';
import {
  createSkillStorage,
  getPointsCounter,
  getSkillButton,
  longPressSkill,
  tapSkill,
} from '../support/skillPlanner';

const SEVEN_POINTS = { thick_skin: 1, porter: 3, iron_grip: 1, quick_wrap: 2 };

function renderPlanner(ranks: SkillRanks = {}) {
  const storage = createSkillStorage({ ranks, bonusPoints: 0 });
  const referenceNames = {
    'skill:lucky_charm': { englishName: 'Lucky Charm', homonymIds: [] },
    'skill:old_root': { englishName: 'Thick Skin', homonymIds: [] },
  };
  storage.values.set(
    'player/referenceNames',
    JSON.stringify({ version: 1, value: referenceNames }),
  );
  return renderApp({ path: '/skills', storage });
}

describe('a tap', () => {
  it('adds one rank', async () => {
    await renderPlanner(SEVEN_POINTS);

    await tapSkill('Porter');

    expect(getSkillButton('Porter')).toHaveAccessibleName('Porter, rank 4 of 5');
  });

  it('shows the effect at each rank', async () => {
    await renderPlanner();

    await tapSkill('Porter');

    expect(screen.getByText('Your pack holds more weight.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank 5: +10')).toBeOnTheScreen();
  });

  it('plays the error haptic when refused', async () => {
    await renderPlanner();
    jest.mocked(notificationAsync).mockClear();

    await tapSkill('Porter');

    expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
  });

  it('announces a refusal to screen readers', async () => {
    await renderPlanner();

    await tapSkill('Iron Grip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Unlock Porter first',
    );
  });

  it('adds to the same counter in another branch', async () => {
    await renderPlanner(SEVEN_POINTS);

    await pressRole('tab', 'Agility');
    await tapSkill('Light Feet');

    expect(getPointsCounter()).toHaveTextContent('8 / 70 points');
  });

  it('survives a restart without being saved', async () => {
    const { restartApp } = await renderPlanner();

    await tapSkill('Thick Skin');
    await restartApp({ path: '/skills' });

    expect(getPointsCounter()).toHaveTextContent('1 / 70 points');
  });
});

describe('deallocating a skill', () => {
  it('deallocates its dependents on a long press', async () => {
    await renderPlanner(SEVEN_POINTS);

    await longPressSkill('Porter');

    expect(getPointsCounter()).toHaveTextContent('3 / 70 points');
  });

  it('reports the number of deallocated skills', async () => {
    await renderPlanner(SEVEN_POINTS);

    await longPressSkill('Porter');

    expect(screen.getByText('Freed 2 skills')).toBeOnTheScreen();
  });

  it('deallocates its dependents with the visible control', async () => {
    await renderPlanner(SEVEN_POINTS);

    await tapSkill('Porter');
    await pressRole('button', 'Free Porter');

    expect(getPointsCounter()).toHaveTextContent('3 / 70 points');
  });

  it('removes a single rank with the minus button', async () => {
    await renderPlanner(SEVEN_POINTS);

    await tapSkill('Porter');
    await pressRole('button', 'Remove a rank from Porter');

    expect(getSkillButton('Porter')).toHaveAccessibleName('Porter, rank 3 of 5');
  });

  it('restores every rank on Undo', async () => {
    await renderPlanner(SEVEN_POINTS);

    await longPressSkill('Thick Skin');
    await pressRole('button', 'Undo');

    expect(getPointsCounter()).toHaveTextContent('7 / 70 points');
  });

  it('removes Undo after a later edit', async () => {
    await renderPlanner(SEVEN_POINTS);

    await longPressSkill('Porter');
    await tapSkill('Quick Wrap');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('raises the cap by the Expedition bonus', async () => {
  await renderPlanner();

  await pressRole('button', 'Expedition bonus: +0');
  await typeText('Bonus points', '15');
  await pressRole('button', 'Done');

  expect(getPointsCounter()).toHaveTextContent('0 / 85 points');
});

describe('a build from before a patch', () => {
  it('marks a removed skill with its last known name', async () => {
    await renderPlanner({ thick_skin: 1, lucky_charm: 3 });

    await pressRole('button', 'A patch changed 1 skill');

    expect(screen.getByText('Lucky Charm')).toBeOnTheScreen();
    expect(screen.getByText('Removed from game')).toBeOnTheScreen();
  });

  it('refunds removed skills and skills that lost their prerequisite', async () => {
    await renderPlanner({ thick_skin: 1, lucky_charm: 3, iron_grip: 1 });

    expect(getPointsCounter()).toHaveTextContent('1 / 70 points');
  });

  it('keeps a removed skill through an edit', async () => {
    await renderPlanner({ lucky_charm: 3 });

    await tapSkill('Thick Skin');

    expect(screen.getByText('A patch changed 1 skill')).toBeOnTheScreen();
  });

  it('clears a removed skill on request', async () => {
    await renderPlanner({ lucky_charm: 3 });

    await pressRole('button', 'A patch changed 1 skill');
    await pressRole('button', 'Clear from this build');

    expect(screen.queryByText('A patch changed 1 skill')).toBeNull();
  });

  it('follows a skill whose id changed', async () => {
    await renderPlanner({ old_root: 1, porter: 2 });

    expect(getPointsCounter()).toHaveTextContent('3 / 70 points');
  });
});
