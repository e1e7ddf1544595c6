import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './devServices';
import { StandInPanel } from './panel/StandInPanel';

const services = createDevServices();

function DevApp(): ReactNode {
  return (
    <App services={services}>
      <StandInPanel />
    </App>
  );
}

registerRootComponent(DevApp);
