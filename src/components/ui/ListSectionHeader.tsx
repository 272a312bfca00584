import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** A `SectionHeader` as a row of a virtualized list. It overlaps the separator below it. */
export function ListSectionHeader(props: SectionHeaderProps): ReactNode {
  return (
    <View className="-mb-2">
      <SectionHeader {...props} />
    </View>
  );
}
