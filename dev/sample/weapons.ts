import type { Attachment, Weapon } from '@/types/weapon';

export const SAMPLE_WEAPONS: Weapon[] = [];

export const SAMPLE_ATTACHMENTS: Attachment[] = [];
