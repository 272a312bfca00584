import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RemovedChip } from '@/components/RemovedChip';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { InvalidSkill } from '@/domain/skills/invalidSkills';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';

export function InvalidSkillRow({ nodeId, node, refundedPoints }: InvalidSkill): ReactNode {
  const { t, localizeText } = useLocale();
  const lastKnownName = useLastKnownName('skill', nodeId) ?? t('common.unknownName');
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile icon={node?.icon ?? 'help'} color="muted" size={44} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-3">
          <Text variant="row" className="flex-1">
            {node ? localizeText(node.name) : lastKnownName}
          </Text>
          <Text variant="secondary">{t('skills.points', { count: refundedPoints })}</Text>
        </View>

        {node ? (
          <Chip
            icon="lock"
            color="warning"
            label={t('skills.patch.noLongerFits')}
            className="self-start"
          />
        ) : (
          <RemovedChip />
        )}
      </View>
    </View>
  );
}
