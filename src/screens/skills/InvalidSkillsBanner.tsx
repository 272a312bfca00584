import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { InvalidSkill } from '@/domain/skills/invalidSkills';
import { useLocale } from '@/hooks/useLocale';

import { InvalidSkillRow } from './InvalidSkillRow';

type InvalidSkillsBannerProps = { invalidSkills: InvalidSkill[]; onClear(): void };

/** Opens the list of `invalidSkills`. Shows nothing when there are none. */
export function InvalidSkillsBanner({
  invalidSkills,
  onClear,
}: InvalidSkillsBannerProps): ReactNode {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function clearSkills(): void {
    setIsSheetOpen(false);
    onClear();
  }

  return (
    <>
      {invalidSkills.length > 0 && (
        <Touchable
          testID="invalid-skills-banner"
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 flex-row items-center gap-2 bg-error/15 px-4"
        >
          <Icon name="archive-off-outline" color="error" size={18} />
          <Text variant="secondary" color="foreground" className="flex-1 py-1.5">
            {t('skills.patch.summary', { count: invalidSkills.length })}
          </Text>
          <Icon name="chevron-right" color="muted" size={20} />
        </Touchable>
      )}
      <Sheet
        title={t('skills.patch.title')}
        subtitle={t('skills.patch.message')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {invalidSkills.map((invalidSkill) => (
          <InvalidSkillRow key={invalidSkill.nodeId} {...invalidSkill} />
        ))}
        <Button label={t('skills.patch.clear')} variant="secondary" onPress={clearSkills} />
      </Sheet>
    </>
  );
}
