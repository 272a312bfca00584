import type { ReactNode } from 'react';

import { RemovedChip } from '@/components/RemovedChip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

import { usePartName } from './usePartName';

type RemovedWeaponCardProps = { weaponId: string; onChangeWeapon(): void };

export function RemovedWeaponCard({ weaponId, onChangeWeapon }: RemovedWeaponCardProps): ReactNode {
  const { t } = useLocale();
  const name = usePartName(weaponId);
  return (
    <Card className="gap-2 p-4">
      <Text variant="title">{name}</Text>
      <RemovedChip />
      <Text color="muted">{t('guns.removedWeapon')}</Text>
      <Button label={t('guns.picker.title')} className="mt-2" onPress={onChangeWeapon} />
    </Card>
  );
}
