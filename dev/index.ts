import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevRoot } from './DevRoot';
import { loadDependencies } from './loadDependencies';

const dependenciesPromise = loadDependencies();

registerRootComponent(() => createElement(DevRoot, { dependenciesPromise }));
