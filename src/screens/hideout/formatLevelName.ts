import { formatGoalName } from '@/i18n/keepText';
import type { Locale } from '@/i18n/locale';
import type { HideoutStation } from '@/types/hideout';

/** Returns a name such as `Gunsmith 3`. */
export function formatLevelName(
  { id, name }: HideoutStation,
  level: number,
  locale: Locale,
): string {
  return formatGoalName({ goal: { kind: 'hideout', refId: id, targetLevel: level }, name }, locale);
}
