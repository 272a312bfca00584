import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  /** A string is rendered as secondary text. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** An interactive element, placed outside the row's touch target. It replaces the chevron. */
  control?: ReactNode;
  /** The default is true for a row that has `onPress` and no `control`. */
  hasChevron?: boolean;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
  hasChevron,
}: ListRowProps): ReactNode {
  const isChevronVisible = hasChevron ?? (onPress !== undefined && !control);
  const contentClasses = `min-h-14 flex-row items-center gap-3 py-2.5 ${control ? 'flex-1' : 'px-4'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <FittedText variant="row">{title}</FittedText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && <FittedText variant="secondary">{subtitle}</FittedText>
          : subtitle}
      </View>
      {trailing}
      {isChevronVisible && (
        <View className="-mx-1">
          <Icon name="chevron-right" color="muted" size={20} />
        </View>
      )}
    </>
  );
  const row = onPress ? (
    <Touchable onPress={() => onPress()} className={contentClasses}>
      {content}
    </Touchable>
  ) : (
    <View className={contentClasses}>{content}</View>
  );
  if (!control) return row;
  return (
    <View className="flex-row items-center gap-2 px-4">
      {row}
      {control}
    </View>
  );
}
