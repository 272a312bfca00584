import { fireEvent, screen } from '@testing-library/react-native';

import type { SkillBuild } from '@/types/skill';

import { createMemoryStorage } from './memoryStorage';
import { encodePlayerEntries } from './playerEntries';
import { pressElement, settleApp } from './renderApp';

/** Returns a storage that holds `draft`, and `savedBuilds` by name. */
export function createSkillStorage(
  draft: SkillBuild,
  savedBuilds: Record<string, SkillBuild> = {},
) {
  const builds = Object.entries(savedBuilds).map(([name, content]) => ({
    id: name,
    name,
    createdAt: '2026-11-01T12:00:00Z',
    content,
  }));
  return createMemoryStorage(encodePlayerEntries({ skillBuilds: { builds, draft } }));
}

export function getSkillButton(name: string) {
  return screen.getByLabelText(new RegExp(`^${name}, `));
}

export function getPointsCounter() {
  return screen.getByTestId('skill-points');
}

export function tapSkill(name: string) {
  return pressElement(getSkillButton(name));
}

export async function longPressSkill(name: string) {
  fireEvent(getSkillButton(name), 'longPress');
  await settleApp();
}
