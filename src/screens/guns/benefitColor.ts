import type { ColorName } from '@/constants/theme';

export function getBenefitColor(isBenefit: boolean): ColorName {
  return isBenefit ? 'primary' : 'error';
}
