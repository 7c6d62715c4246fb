import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import { createDeviceServices } from '@/device/device-services';
import { BrowserPreview } from './browser-preview';

const services = createDeviceServices();

registerRootComponent(() =>
  createElement(Platform.OS === 'web' ? BrowserPreview : App, { services }),
);
