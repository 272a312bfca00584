import { type ReactNode, useContext } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { LAUNCH_DATASETS } from '@/services/sync/datasets';

import { AboutNotice } from './AboutNotice';
import { ClearDataCard } from './ClearDataCard';
import { GameDataRow } from './GameDataRow';
import { LanguageRow } from './LanguageRow';
import { RemoveAdsCard } from './RemoveAdsCard';
import { SettingsFooterContext } from './SettingsFooterContext';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const footer = useContext(SettingsFooterContext);
  return (
    <Screen title={t('settings.title')} optionalDatasets={LAUNCH_DATASETS}>
      <ScreenScrollView>
        <RemoveAdsCard />
        <Section title={t('settings.general')}>
          <ListGroup>
            <LanguageRow />
            <GameDataRow />
            <ListRow
              title={t('settings.sources.title')}
              leading={<Icon name="heart-outline" color="muted" />}
              onPress={() => openScreen('DataSources')}
            />
          </ListGroup>
        </Section>
        <Section title={t('settings.yourData.title')}>
          <ClearDataCard />
        </Section>
        <AboutNotice />
        {footer}
      </ScreenScrollView>
    </Screen>
  );
}
