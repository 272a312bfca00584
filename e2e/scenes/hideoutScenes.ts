import type { ListScenes } from '../support/scene';

export const listHideoutScenes: ListScenes = () => [];
