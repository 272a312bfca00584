import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SECTIONS } from './sections';
import { SectionTile } from './SectionTile';
import { useSectionSummaries } from './useSectionSummaries';

export function SectionGrid(): ReactNode {
  const summaries = useSectionSummaries();
  return (
    <View className="flex-row flex-wrap gap-2">
      {SECTIONS.map((section) => (
        <SectionTile key={section.id} section={section} summary={summaries[section.id]} />
      ))}
    </View>
  );
}
