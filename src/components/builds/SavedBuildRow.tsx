import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type SavedBuildRowProps = {
  name: string;
  icon: ReactNode;
  summary: ReactNode;
  /** Whether the build is the one in the editor. */
  isActive: boolean;
  onLoad(): void;
  onRename(): void;
  onDelete(): void;
};

export function SavedBuildRow({
  name,
  icon,
  summary,
  isActive,
  onLoad,
  onRename,
  onDelete,
}: SavedBuildRowProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  return (
    <View
      className={`mx-4 mt-2 flex-row items-center rounded-row border pr-1 ${isActive ? 'border-primary/30 bg-primary/10' : 'border-transparent bg-foreground/5'}`}
    >
      <Touchable
        testID="saved-build"
        onPress={() => onLoad()}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        {icon}
        <View className="flex-1 gap-0.5">
          {isActive && (
            <Text variant="caption" color="primary">
              {t('builds.active')}
            </Text>
          )}
          <Text variant="row">{name}</Text>
          {summary}
        </View>
      </Touchable>
      <View className={isNarrow ? '' : 'flex-row'}>
        <IconButton
          icon="pencil-outline"
          color="muted"
          accessibilityLabel={t('builds.renameNamed', { name })}
          onPress={onRename}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          accessibilityLabel={t('common.deleteNamed', { name })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
