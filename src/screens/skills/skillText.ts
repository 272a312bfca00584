import camelCase from 'lodash/camelCase';
import round from 'lodash/round';

import type { SkillRefusal } from '@/domain/skills/skillRules';
import type { Locale } from '@/i18n/locale';
import type { RankValues, SkillNode, SkillTree } from '@/types/skill';

export function formatEffect({ t, localizeText }: Locale, node: SkillNode): string {
  return t(`skills.effects.${camelCase(node.name.en)}`, {
    defaultValue: node.effect ? localizeText(node.effect) : t('skills.unlistedEffect'),
  });
}

export function formatRankValue(
  { t, formatNumber }: Locale,
  kind: RankValues['kind'],
  value: number,
): string {
  const formatPercent = (fraction: number): string =>
    t('skills.percent', { value: round(fraction * 100, 1) });
  switch (kind) {
    case 'multiplier':
      return `${value < 1 ? '−' : '+'}${formatPercent(Math.abs(value - 1))}`;
    case 'probability':
      return formatPercent(value);
    case 'addend':
      return `+${formatNumber(value)}`;
    case 'absolute':
      return formatNumber(value);
  }
}

function formatNameList(
  { t, localizeText }: Locale,
  nodes: SkillNode[],
  conjunction: 'and' | 'or',
): string {
  const [firstName = '', ...otherNames] = nodes.map(({ name }) => localizeText(name));
  return otherNames.reduce((first, second, index) => {
    const separator = index === otherNames.length - 1 ? conjunction : 'comma';
    return t(`skills.lists.${separator}`, { first, second });
  }, firstName);
}

export function formatRefusal(locale: Locale, tree: SkillTree, refusal: SkillRefusal): string {
  const { t, localizeText } = locale;
  switch (refusal.kind) {
    case 'prerequisite':
      return t('skills.refusals.prerequisite', {
        names: formatNameList(locale, refusal.prerequisiteNodes, 'or'),
      });
    case 'choice':
      return t('skills.refusals.choice', {
        names: formatNameList(locale, refusal.pickedNodes, 'and'),
      });
    case 'gate': {
      const branch = tree.branches.find(({ id }) => id === refusal.branchId);
      return t('skills.refusals.gate', {
        count: refusal.missingPoints,
        branch: branch ? localizeText(branch.name) : t('common.unknownName'),
      });
    }
    case 'cap':
      return t('skills.refusals.cap', { count: refusal.pointCap });
  }
}
