import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NoteLinkIcon } from '@/components/notes/NoteLinkIcon';
import { NoteLinkName } from '@/components/notes/NoteLinkName';
import { useLinkTargets } from '@/components/notes/useLinkTargets';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { NoteLink } from '@/types/note';

import { LinkPickerSheet } from './LinkPickerSheet';

type LinkFieldProps = { link: NoteLink | undefined; onChange(link: NoteLink | undefined): void };

export function LinkField({ link, onChange }: LinkFieldProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const targets = useLinkTargets();
  // The picker indexes every item, so it is not mounted until it is first opened.
  const [pickerState, setPickerState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  function openLinkedRecord({ linkType, linkId }: NoteLink): void {
    if (linkType === 'map') openScreen('MapView', { mapId: linkId });
    else if (linkType === 'item') openScreen('ItemDetail', { itemId: linkId });
    else openScreen('EnemyDetail', { enemyId: linkId });
  }

  return (
    <FormField label={t('notes.link.label')}>
      {link ? (
        <View className="flex-row items-center rounded-control bg-foreground/10 pr-1">
          <Touchable
            role="link"
            onPress={() => openLinkedRecord(link)}
            className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
          >
            {/* A removed record has no picture, and its chip needs the width. */}
            {targets[link.linkType].has(link.linkId) && (
              <NoteLinkIcon link={link} targets={targets} />
            )}
            <View className="flex-1 gap-1">
              <NoteLinkName link={link} targets={targets} variant="row" />
            </View>
          </Touchable>
          <IconButton
            icon="swap-horizontal"
            color="muted"
            accessibilityLabel={t('notes.link.change')}
            onPress={() => setPickerState('open')}
          />
          <IconButton
            icon="close"
            color="muted"
            accessibilityLabel={t('notes.link.remove')}
            onPress={() => onChange(undefined)}
          />
        </View>
      ) : (
        <Touchable
          aria-label={t('notes.link.choose')}
          onPress={() => setPickerState('open')}
          className="min-h-14 flex-row items-center gap-3 rounded-control bg-foreground/10 px-4 py-2"
        >
          <Icon name="link-variant" color="primary" />
          <Text variant="label" className="flex-1">
            {t('notes.link.choose')}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Touchable>
      )}
      {pickerState !== 'unmounted' && (
        <LinkPickerSheet
          isOpen={pickerState === 'open'}
          onClose={() => setPickerState('closed')}
          onSelect={onChange}
        />
      )}
    </FormField>
  );
}
