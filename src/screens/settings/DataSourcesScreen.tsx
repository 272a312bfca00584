import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { CornerGlow } from '@/components/ui/CornerGlow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

import { CreditRow } from './CreditRow';

export function DataSourcesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('settings.sources.title')}>
      <ScreenScrollView>
        <Card className="gap-1 p-4">
          <CornerGlow />
          <Text variant="heading" role="heading">
            {t('settings.sources.introTitle')}
          </Text>
          <Text variant="secondary">{t('settings.sources.introMessage')}</Text>
        </Card>
        <Section title={t('settings.gameData')}>
          <ListGroup>
            <CreditRow creditId="arctracker" icon="cube-outline" color="primary" />
            <CreditRow creditId="raidTheory" icon="source-branch" color="planner" />
            <CreditRow creditId="metaforge" icon="map-marker-outline" color="info" />
          </ListGroup>
        </Section>
        <Section title={t('settings.sources.moreCredits')}>
          <Card>
            <CreditRow creditId="wiki" icon="book-open-variant" color="warning" />
          </Card>
        </Section>
        <Text variant="secondary" className="px-4 py-1 text-center">
          {t('settings.sources.ownership')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
