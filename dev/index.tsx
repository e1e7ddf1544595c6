import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';

import { createDevServices } from './devServices';
import { StandInPanel } from './panel/StandInPanel';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

if (Platform.OS === 'web') suppressClickAfterDrag();

const services = createDevServices();

function DevApp(): ReactNode {
  return (
    <App services={services}>
      <StandInPanel />
    </App>
  );
}

registerRootComponent(DevApp);
