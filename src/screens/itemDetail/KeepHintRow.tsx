import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { KeepHint } from '@/domain/keep/keepHints';
import { useLocale } from '@/hooks/useLocale';
import { useOpenGoal } from '@/hooks/useOpenGoal';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatKeepHint } from '@/i18n/keepText';

/** Returns a function that opens the record which `hint` names, or `undefined` if it names none. */
function useOpenHint(hint: KeepHint): (() => void) | undefined {
  const openScreen = useOpenScreen();
  const openGoal = useOpenGoal();
  switch (hint.kind) {
    case 'neededLater':
      return () => openGoal(hint.requirement.goal);
    case 'craftsIntoNeeded':
      return () => openScreen('ItemDetail', { itemId: hint.output.id });
    case 'paysTrader':
      return () => openScreen('Traders', { traderId: hint.traderId });
    default:
      return undefined;
  }
}

type KeepHintRowProps = { hint: KeepHint };

export function KeepHintRow({ hint }: KeepHintRowProps): ReactNode {
  const locale = useLocale();
  const openHint = useOpenHint(hint);
  const rowClasses = 'min-h-11 flex-row items-center gap-2 py-1.5';
  const content = (
    <>
      <Icon name="information-outline" color="planner" size={16} />
      <Text variant="secondary" color="foreground" className="flex-1">
        {formatKeepHint(hint, locale)}
      </Text>
    </>
  );

  if (!openHint) return <View className={rowClasses}>{content}</View>;
  return (
    <Touchable role="link" onPress={openHint} className={rowClasses}>
      {content}
      <Icon name="chevron-right" color="muted" size={20} />
    </Touchable>
  );
}
