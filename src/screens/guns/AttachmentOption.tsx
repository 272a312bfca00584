import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CatalogAttachment } from '@/domain/guns/gunCatalog';
import { getModifierKey } from '@/domain/guns/gunStats';
import { isPartOwned } from '@/domain/guns/partGoals';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { describeModifier, formatStatName } from '@/i18n/gunText';
import { useProgressStore } from '@/stores/progressStore';
import { joinDetails } from '@/utils/joinDetails';

import { EmptySlotIcon } from './EmptySlotIcon';
import { ModifierAmount } from './ModifierAmount';

const ICON_SIZE = 44;

type AttachmentOptionProps = {
  /** Absent for the option that empties the slot. */
  attachment?: CatalogAttachment;
  isSelected: boolean;
  onSelect(attachmentId: string | undefined): void;
};

export const AttachmentOption = memo(function AttachmentOption({
  attachment,
  isSelected,
  onSelect,
}: AttachmentOptionProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isNarrow = useIsNarrow();
  const isOwned = useProgressStore(
    (progress) => attachment !== undefined && isPartOwned(progress, attachment.id),
  );
  const name = attachment ? locale.localizeText(attachment.item.name) : t('guns.noAttachment');
  const modifiers = attachment?.modifiers ?? [];
  const weight = attachment?.item.weightKg;
  const weightText = weight === undefined ? undefined : t('common.weight', { weight });
  const modifierRows = modifiers.map((modifier) => (
    <View key={getModifierKey(modifier)} className="flex-row items-start gap-2">
      <Text variant="secondary" className="flex-1">
        {formatStatName(modifier.statId, locale)}
      </Text>
      <ModifierAmount modifier={modifier} variant="label" />
    </View>
  ));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        name,
        ...modifiers.map((modifier) => describeModifier(modifier, locale)),
        weightText,
        isOwned && t('guns.parts.owned'),
      )}
      onPress={() => onSelect(attachment?.id)}
      className={`flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-row border p-2.5 pr-3 ${isSelected ? 'border-primary/40 bg-primary/10' : 'border-transparent bg-foreground/5'}`}
    >
      {attachment ? (
        <ItemIcon item={attachment.item} size={ICON_SIZE} />
      ) : (
        <EmptySlotIcon icon="cancel" size={ICON_SIZE} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="row" className="shrink">
            {name}
          </Text>
          {isSelected && <Icon name="check-circle" color="primary" size={18} />}
          <Text variant="secondary" className="ml-auto">
            {weightText}
          </Text>
        </View>
        {!isNarrow && modifierRows}
        {isOwned && (
          <Text variant="caption" color="info">
            {t('guns.parts.owned')}
          </Text>
        )}
      </View>
      {isNarrow && modifiers.length > 0 && (
        <View className="w-full gap-0.5 pl-0.5">{modifierRows}</View>
      )}
    </Touchable>
  );
});
