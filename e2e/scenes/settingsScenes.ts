import type { ListScenes } from '../support/scene';

export const listSettingsScenes: ListScenes = () => [];
