import type { ListScenes } from '../support/scene';

export const listMapScenes: ListScenes = () => [];
