import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { App } from '@/App';

import { createFakeServices } from './fakeServices';
import { parseScenario, setScenario } from './scenario';
import { ScenarioRow } from './ScenarioRow';

const services = createFakeServices(AsyncStorage);

/** The app on fake services, in the scenario that the launch URL names. */
export function DevApp(): ReactNode {
  const [isScenarioApplied, setIsScenarioApplied] = useState(false);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => {
      setScenario(parseScenario(url ?? ''));
      setIsScenarioApplied(true);
    });
  }, []);

  return isScenarioApplied && <App services={services} settingsFooter={<ScenarioRow />} />;
}
