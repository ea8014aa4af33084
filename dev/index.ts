import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { phoneServices } from '../src/phoneServices';
import { browserBilling } from './billing/browserBilling';
import { phoneBilling } from './billing/phoneBilling';
import { browserServices } from './browser/browserServices';
import { PreviewFrame } from './panel/PreviewFrame';

const inBrowser = Platform.OS === 'web';
const device = inBrowser ? browserServices() : phoneServices();
const services = { ...device, billing: inBrowser ? browserBilling() : phoneBilling(device) };

registerRootComponent(() => createElement(inBrowser ? PreviewFrame : App, { services }));
