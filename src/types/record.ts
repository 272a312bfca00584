import type { LocalizedText } from './language';

export type IdentifiedRecord = { id: string };

export type NamedRecord = IdentifiedRecord & { name: LocalizedText };
