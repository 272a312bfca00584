import type { ListScenes } from '../support/scene';

export const listBestiaryScenes: ListScenes = () => [];
