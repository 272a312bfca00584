import union from 'lodash/union';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { ScreenContext } from '@/hooks/useScreenScrollProps';
import type { DatasetDefinition } from '@/services/sync/datasets';

import { DatasetGate } from './DatasetGate';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SyncBanner } from './SyncBanner';
import { ActionBar } from './ui/ActionBar';

type ScreenProps = ScreenHeaderProps & {
  /** The children and the footer render only when all of these have records. */
  requiredDatasets?: readonly DatasetDefinition[];
  /** Also covered by the sync banner and by pull to refresh, but not awaited. */
  optionalDatasets?: readonly DatasetDefinition[];
  /** Shown while `requiredDatasets` load. The default is a list skeleton. */
  skeleton?: ReactNode;
  /** Drawn behind the header and the content. */
  background?: ReactNode;
  /** The content of the action bar, laid out in a row. */
  footer?: ReactNode;
};

/** The frame of a screen: header, sync banner, loading and failure states, and keyboard avoidance. */
export function Screen({
  requiredDatasets = [],
  optionalDatasets = [],
  skeleton,
  background,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactNode {
  const datasets = union(requiredDatasets, optionalDatasets);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      {background}
      <ScreenHeader {...headerProps} />
      <DatasetGate datasets={requiredDatasets} skeleton={skeleton}>
        {datasets.length > 0 && <SyncBanner datasets={datasets} />}
        <ScreenContext value={{ datasets, hasFooter: Boolean(footer) }}>{children}</ScreenContext>
        {footer ? <ActionBar>{footer}</ActionBar> : null}
      </DatasetGate>
    </KeyboardAvoidingView>
  );
}
