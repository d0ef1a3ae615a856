import './src/global.css';

import { registerRootComponent } from 'expo';

import { NativeApp } from './src/app/NativeApp';

registerRootComponent(NativeApp);
