import type { ListScenes } from '../support/scene';

export const listExpeditionScenes: ListScenes = () => [];
