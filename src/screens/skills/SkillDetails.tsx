import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { findChoiceGroup, findRefusal, getRank } from '@/domain/skills/skillRules';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import type { SkillBuild, SkillNode, SkillTree } from '@/types/skill';

import { getBranchColor } from './branchColors';
import { RankValueRow } from './RankValueRow';
import { RemoveRanksButton } from './RemoveRanksButton';
import { formatEffect, formatRefusal } from './skillText';

type SkillDetailsProps = {
  tree: SkillTree;
  build: SkillBuild;
  node: SkillNode;
  onRemoveRanks(rankCount: number): void;
};

export function SkillDetails({ tree, build, node, onRemoveRanks }: SkillDetailsProps): ReactNode {
  const locale = useLocale();
  const { t, localizeText } = locale;
  const isNarrow = useIsNarrow();
  const name = localizeText(node.name);
  const rank = getRank(build.ranks, node.id);
  const color = getBranchColor(tree, node.branchId);
  const refusal = findRefusal(tree, build, node);
  const choiceGroup = findChoiceGroup(tree, node.id);
  // On a narrow screen the effect needs the full width to fit in the panel's height.
  const hasButtonsInTitleRow = isNarrow && rank > 0;
  const titlePaddingClass = node.maxRank > 1 ? 'py-[3px] pr-24' : 'py-[3px] pr-12';
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <View
            className={`flex-row flex-wrap items-baseline gap-x-2 ${hasButtonsInTitleRow ? titlePaddingClass : ''}`}
          >
            <Text variant="label" role="heading">
              {name}
            </Text>
            {choiceGroup && (
              <Text variant="caption" color={color}>
                {t('skills.choice', {
                  limit: choiceGroup.minBranchPointsPerPick.length,
                  total: choiceGroup.nodeIds.length,
                })}
              </Text>
            )}
          </View>
          <Text variant="secondary">{formatEffect(locale, node)}</Text>
        </View>
        {rank > 0 && (
          <View
            className={`flex-row gap-1.5 ${hasButtonsInTitleRow ? 'absolute right-0 top-0' : ''}`}
          >
            {node.maxRank > 1 && (
              <RemoveRanksButton
                icon="minus"
                accessibilityLabel={t('skills.removeRank', { name })}
                onPress={() => onRemoveRanks(1)}
              />
            )}
            <RemoveRanksButton
              icon="backup-restore"
              accessibilityLabel={t('skills.free', { name })}
              onPress={() => onRemoveRanks(rank)}
            />
          </View>
        )}
      </View>
      {node.rankValues && <RankValueRow rankValues={node.rankValues} rank={rank} color={color} />}
      {refusal && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock" color="warning" size={16} />
          <Text variant="secondary" color="warning" className="flex-1">
            {formatRefusal(locale, tree, refusal)}
          </Text>
        </View>
      )}
    </View>
  );
}
