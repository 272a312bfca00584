import type { ListScenes } from '../support/scene';

export const listFarmingScenes: ListScenes = () => [];
