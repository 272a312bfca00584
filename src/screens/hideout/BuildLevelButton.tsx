import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { buildNextLevel } from '@/domain/hideout/stationActions';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress } from '@/stores/progressStore';
import type { HideoutLevel, HideoutStation } from '@/types/hideout';
import { playSuccessHaptic } from '@/utils/haptics';

import { formatLevelName } from './formatLevelName';

type BuildLevelButtonProps = { station: HideoutStation; level: HideoutLevel };

export function BuildLevelButton({ station, level }: BuildLevelButtonProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { showUndo } = useToast();
  const name = formatLevelName(station, level.level, locale);

  function handleBuild(): void {
    Keyboard.dismiss();
    playSuccessHaptic();
    const undoChange = updateProgress((progress) => buildNextLevel(progress, station));
    const messageKey =
      level.cost.length > 0 ? 'hideout.build.toastWithItems' : 'hideout.build.toast';
    showUndo(t(messageKey, { name }), undoChange);
  }

  return (
    <Button
      size="small"
      icon="hammer"
      label={t('hideout.build.action')}
      accessibilityLabel={t('hideout.build.actionFor', { name })}
      onPress={handleBuild}
      className="max-w-full grow"
    />
  );
}
