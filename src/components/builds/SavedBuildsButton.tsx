import { type ReactNode, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { type SavedBuildsProps, SavedBuildsSheet } from './SavedBuildsSheet';
import { IconButton } from '../ui/IconButton';

/** The header button that opens a builder's saved builds. */
export function SavedBuildsButton<Content>(props: SavedBuildsProps<Content>): ReactNode {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="folder-outline"
        accessibilityLabel={t('builds.title')}
        onPress={() => setIsOpen(true)}
      />
      <SavedBuildsSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
