import type { LocalizedText } from './language';

export type Enemy = { id: string; name: LocalizedText; imageUrl?: string };
