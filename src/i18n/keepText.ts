import type { KeepHint } from '@/domain/keep/keepHints';
import type { KeepDecision } from '@/domain/keep/keepRule';
import type { LocalizedText } from '@/types/language';
import type { TrackedGoal } from '@/types/progress';
import { joinDetails } from '@/utils/joinDetails';

import type { Locale } from './locale';
import { formatTraderName } from './offerText';

export function formatKeepLabel({ label, isSurplusOnly }: KeepDecision, { t }: Locale): string {
  if (!label) return t('keep.unknownLabel');
  return isSurplusOnly && label !== 'keep'
    ? t(`keep.surplusLabels.${label}`)
    : t(`keep.labels.${label}`);
}

function formatDemand(
  { remainingDemand, requiredQuantity, demandScope }: KeepDecision,
  { t }: Locale,
): string | undefined {
  if (remainingDemand > 0)
    return t(`keep.reasons.needed.${demandScope}`, { quantity: remainingDemand });
  return requiredQuantity > 0 ? t('keep.reasons.hold', { quantity: requiredQuantity }) : undefined;
}

function formatValues({ sellValue, recycleValue }: KeepDecision, { t }: Locale): string {
  if (recycleValue === undefined) {
    return sellValue === undefined
      ? t('keep.reasons.noValues')
      : t('keep.reasons.noYield', { sellValue });
  }
  return sellValue === undefined
    ? t('keep.reasons.noSellValue', { recycleValue })
    : t('keep.reasons.comparison', { recycleValue, sellValue });
}

/** Returns the reason line: the numbers that decided the label. */
export function formatKeepReason(decision: KeepDecision, locale: Locale): string {
  const demand = formatDemand(decision, locale);
  if (decision.isOverride) return joinDetails(locale.t('keep.reasons.override'), demand);
  if (!decision.label) return joinDetails(demand, locale.t('keep.reasons.unknown'));
  return joinDetails(demand, decision.label !== 'keep' && formatValues(decision, locale));
}

/** Returns a name such as `Gunsmith 3`, from a goal and the name of the record that it refers to. */
export function formatGoalName(
  { goal, name }: { goal: TrackedGoal; name: LocalizedText },
  { t, localizeText, formatNumber }: Locale,
): string {
  const localizedName = localizeText(name);
  switch (goal.kind) {
    case 'hideout':
      return `${localizedName} ${goal.targetLevel}`;
    case 'project':
      return t('goals.projectPhase', { project: localizedName, phase: goal.phase });
    case 'craft':
      return goal.quantity > 1 ? `${localizedName} ×${formatNumber(goal.quantity)}` : localizedName;
    default:
      return localizedName;
  }
}

export function formatKeepHint(hint: KeepHint, locale: Locale): string {
  const { t, localizeText } = locale;
  switch (hint.kind) {
    case 'neededLater':
      return t('keep.hints.neededLater', { goal: formatGoalName(hint.requirement, locale) });
    case 'craftsIntoNeeded':
      return t('keep.hints.craftsIntoNeeded', { item: localizeText(hint.output.name) });
    case 'paysTrader':
      return t('keep.hints.paysTrader', { trader: formatTraderName(hint.traderName, locale) });
    default:
      return t(`keep.hints.${hint.kind}`);
  }
}
