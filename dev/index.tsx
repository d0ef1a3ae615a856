import '../src/global.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/app/App';
import { signInWithoutCode } from './devApi';
import { loadFonts } from './loadFonts';
import { PreviewShell } from './panel/PreviewShell';
import { createBrowserServices } from './services/createBrowserServices';
import { simulateFontScale } from './simulateFontScale';
import { SIGN_IN_PARAMETER } from './testLogins';

const MIN_WIDTH_FOR_PANEL = 900;

async function signInFromLink(): Promise<void> {
  const email = new URLSearchParams(location.search).get(SIGN_IN_PARAMETER);
  if (!email) return;
  history.replaceState(null, '', location.pathname);
  await signInWithoutCode(email).catch((error: unknown) =>
    console.error(`Sign-in as ${email} failed`, error),
  );
}

async function startPreview(): Promise<void> {
  await Promise.all([loadFonts(), signInFromLink()]);
  if (window.innerWidth >= MIN_WIDTH_FOR_PANEL) {
    registerRootComponent(PreviewShell);
    return;
  }
  simulateFontScale();
  const services = createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
