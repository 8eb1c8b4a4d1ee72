import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';

import { App } from '@/App';

import { exposeFontScale } from './fontScale';
import { readLaunchOptions } from './launchOptions';
import { createDevServices } from './services';
import { applyTestLogin } from './testLogin';

const launchOptions = readLaunchOptions();
const services = createDevServices(launchOptions);
exposeFontScale();

function DevApp(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void applyTestLogin(services, launchOptions).finally(() => setIsReady(true));
  }, []);
  return isReady ? <App services={services} /> : null;
}

registerRootComponent(DevApp);
