import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { phoneServices } from '../src/phoneServices';
import { browserServices } from './browser/browserServices';
import { PreviewFrame } from './panel/PreviewFrame';

const inBrowser = Platform.OS === 'web';
const services = inBrowser ? browserServices() : phoneServices();

registerRootComponent(() => createElement(inBrowser ? PreviewFrame : App, { services }));
