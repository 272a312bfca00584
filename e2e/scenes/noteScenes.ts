import type { ListScenes } from '../support/scene';

export const listNoteScenes: ListScenes = () => [];
