import type { LocalizedText } from './language';

export type SkillNode = { id: string; name: LocalizedText };

export type SkillTree = { id: string; nodes: SkillNode[] };
