import type { ListScenes } from '../support/scene';

export const listTrialScenes: ListScenes = () => [];
