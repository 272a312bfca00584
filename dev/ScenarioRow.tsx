import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { type Scenario, SCENARIO_OPTIONS } from './scenario';
import { ScenarioSetting } from './ScenarioSetting';

const SETTING_NAMES = Object.keys(SCENARIO_OPTIONS) as (keyof Scenario)[];

/** The Settings row that opens the scenario sheet. Only developers read it, so it is untranslated. */
export function ScenarioRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <Card>
      <ListRow
        title="Dev scenario"
        subtitle="Choose how the fake services behave"
        leading={<Icon name="flask-outline" color="planner" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Dev scenario"
        subtitle="Applies to the next request, until the app restarts"
        onClose={closeSheet}
      >
        {SETTING_NAMES.map((name) => (
          <ScenarioSetting key={name} name={name} />
        ))}
      </Sheet>
    </Card>
  );
}
