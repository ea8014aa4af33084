import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneServices } from './src/phoneServices';

const services = phoneServices();

registerRootComponent(() => createElement(App, { services }));
