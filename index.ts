import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import Root from '@/app/Root';
import { createServices } from '@/app/services';
import { systemChrome } from '@/lib/services/device/systemChrome';

systemChrome.holdSplash();
const services = createServices();
registerRootComponent(() => createElement(Root, { services }));
