import './src/device/native/intlPolyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { defineBackgroundLocationTask } from './src/device/native/backgroundLocation';
import { createNativePorts } from './src/device/native/createNativePorts';

const ports = createNativePorts();

defineBackgroundLocationTask();
registerRootComponent(() => createElement(App, { ports }));
