import type { ListScenes } from '../support/scene';

export const listTraderScenes: ListScenes = () => [];
