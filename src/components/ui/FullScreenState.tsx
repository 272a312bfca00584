import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** An `EmptyState` that fills the screen, with its action at the bottom. */
export function FullScreenState({ action, ...stateProps }: EmptyStateProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <ScrollView contentContainerClassName="grow justify-center pb-12">
        <EmptyState {...stateProps} />
      </ScrollView>
      <ActionBar>{action && <Button className="flex-1" {...action} />}</ActionBar>
    </View>
  );
}
