import { type ReactElement, useState } from 'react';
import { ScrollView, useColorScheme, useWindowDimensions, View } from 'react-native';

import { ColorSchemeContext, ThemeRoot } from '../../src/shared/ui';
import { API_URL, signInWithoutCode } from '../devApi';
import { PreviewPanel } from './PreviewPanel';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const FRAME_MARGIN = 56;

/** Shows the app in a phone-sized frame, which also confines its sheets, beside the panel. */
export function PreviewShell(): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const height = Math.min(PHONE_HEIGHT, useWindowDimensions().height - FRAME_MARGIN);
  const [launchCount, setLaunchCount] = useState(0);

  const restartApp = (): void => setLaunchCount(count => count + 1);

  const signIn = (email: string): void => {
    signInWithoutCode(email).then(restartApp, () =>
      alert(`Could not sign in. Check that the API is running at ${API_URL}.`),
    );
  };

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeRoot>
        <View className="flex-1 flex-row items-center justify-center gap-12 bg-background">
          <View className="overflow-hidden rounded-[34px] border-[10px] border-asphalt bg-asphalt">
            <iframe
              key={launchCount}
              title="Kilopost"
              src={location.pathname}
              style={{ width: PHONE_WIDTH, height, border: 0 }}
            />
          </View>
          <ScrollView className="max-h-full w-[340px] grow-0" contentContainerClassName="py-3">
            <PreviewPanel onSignIn={signIn} onRestart={restartApp} />
          </ScrollView>
        </View>
      </ThemeRoot>
    </ColorSchemeContext>
  );
}
