import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { noOpAnalytics } from './src/platform/analytics';
import { createDeviceDependencies } from './src/platform/createDeviceDependencies';

const dependencies = createDeviceDependencies({
  temperatureSource: null,
  analytics: noOpAnalytics,
});

registerRootComponent(() => createElement(App, { dependencies }));
