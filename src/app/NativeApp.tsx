import type { ReactElement } from 'react';

import { NativeViewProvider } from '../shared/infrastructure/native/NativeViewProvider';
import { App } from './App';
import { createNativeServices } from './createNativeServices';

// Created while the bundle loads, because Android delivers a background alert without a render.
const services = createNativeServices();

export function NativeApp(): ReactElement {
  return (
    <NativeViewProvider>
      <App services={services} />
    </NativeViewProvider>
  );
}
