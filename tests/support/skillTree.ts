import { getBundledSkillTrees } from '@/services/gameData/bundled/skillTrees';
import type { SkillBuild } from '@/types/skill';

export const [GAME_TREE] = getBundledSkillTrees();

export function getGameNode(englishName: string) {
  const node = GAME_TREE.nodes.find(({ name }) => name.en === englishName);
  if (!node) throw new Error(`No skill has the English name "${englishName}"`);
  return node;
}

/** Builds on English names, because the game's node ids do not match their branches. */
export function createGameBuild(ranksByName: Record<string, number>, bonusPoints = 0): SkillBuild {
  const entries = Object.entries(ranksByName).map(([name, rank]) => [getGameNode(name).id, rank]);
  return { ranks: Object.fromEntries(entries), bonusPoints };
}
