import type { Enemy } from '@/types/enemy';

export const SAMPLE_ENEMIES: Enemy[] = [];
