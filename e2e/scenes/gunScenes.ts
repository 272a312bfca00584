import type { ListScenes } from '../support/scene';

export const listGunScenes: ListScenes = () => [];
