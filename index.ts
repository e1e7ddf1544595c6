import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/app/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set; set it to the server's address and build again");
}

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
