import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import type { NoteRevision } from '@/types/note';

type DraftOfferProps = { draft: NoteRevision };

/** Offers to replace the open editor with one for the `draft` of another note. */
export function DraftOffer({ draft }: DraftOfferProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const title = draft.title.trim() || t('notes.untitled');
  return (
    <Touchable
      aria-label={t('notes.draft.continue', { title })}
      onPress={() => navigation.dispatch(StackActions.replace('NoteEditor', { noteId: draft.id }))}
    >
      <Card tint="warning" className="flex-row items-center gap-3 p-3">
        <IconTile icon="pencil" color="warning" />
        <View className="flex-1">
          <Text variant="caption" color="warning">
            {t('notes.draft.label')}
          </Text>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
        </View>
        <Icon name="chevron-right" color="warning" />
      </Card>
    </Touchable>
  );
}
