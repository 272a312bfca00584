import type { ListScenes } from '../support/scene';

export const listQuestScenes: ListScenes = () => [];
