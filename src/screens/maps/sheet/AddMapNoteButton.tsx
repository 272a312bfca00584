import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

type AddMapNoteButtonProps = { mapId: string };

export function AddMapNoteButton({ mapId }: AddMapNoteButtonProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <Button
      variant="secondary"
      icon="notebook-plus-outline"
      label={t('common.addNote')}
      onPress={() => openScreen('NoteEditor', { linkType: 'map', linkId: mapId })}
    />
  );
}
