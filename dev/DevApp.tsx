import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { App } from '@/App';

import { applyLaunchUrl } from './applyLaunchUrl';
import { createFakeServices } from './fakeServices';
import { ScenarioRow } from './ScenarioRow';

const services = createFakeServices(AsyncStorage);

/** The app on fake services, in the scenario that the launch URL names. */
export function DevApp(): ReactNode {
  const [isScenarioApplied, setIsScenarioApplied] = useState(false);

  useEffect(() => {
    void Linking.getInitialURL()
      .then((url) => applyLaunchUrl(url ?? '', services.storage))
      .then(() => setIsScenarioApplied(true));
  }, []);

  return isScenarioApplied && <App services={services} settingsFooter={<ScenarioRow />} />;
}
