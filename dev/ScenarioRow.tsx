import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/hooks/useToast';

import { type Scenario, SCENARIO_OPTIONS } from './scenario';
import { ScenarioSetting } from './ScenarioSetting';
import { seedPlayer } from './seedPlayer';

const SETTING_NAMES = Object.keys(SCENARIO_OPTIONS) as (keyof Scenario)[];

/** The Settings row that opens the scenario sheet. Only developers read it, so it is untranslated. */
export function ScenarioRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { showSuccess } = useToast();

  function loadMidGamePlayer(): void {
    seedPlayer();
    setIsSheetOpen(false);
    showSuccess('Mid-game player loaded');
  }

  return (
    <Card>
      <ListRow
        title="Dev scenario"
        subtitle="Fakes and sample player"
        leading={<Icon name="flask-outline" color="planner" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Dev scenario"
        subtitle="Applies to the next request, until the app restarts"
        onClose={() => setIsSheetOpen(false)}
      >
        {SETTING_NAMES.map((name) => (
          <ScenarioSetting key={name} name={name} />
        ))}
        <Button
          label="Replace my data with a mid-game player"
          variant="secondary"
          onPress={loadMidGamePlayer}
        />
      </Sheet>
    </Card>
  );
}
