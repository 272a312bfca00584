import type { ListScenes } from '../support/scene';

export const listSkillScenes: ListScenes = () => [];
