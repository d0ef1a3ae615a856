import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  IconTile,
  ListCard,
  ListRow,
  Logo,
  Section,
  SwitchRow,
  Text,
} from '../../src/shared/ui';
import { readPreviewSettings, updatePreviewSettings } from '../previewSettings';
import { TEST_LOGINS } from '../testLogins';
import { useLatestCode } from './useLatestCode';

const SWITCHES = [
  { key: 'isOffline', title: 'No signal', icon: CloudOff },
  { key: 'isCameraDenied', title: 'Deny the camera', icon: CameraOff },
  { key: 'isLocationDenied', title: 'Deny location', icon: MapPinOff },
  { key: 'hasLargeText', title: 'Large text', icon: ALargeSmall },
] as const;

interface PreviewPanelProps {
  onSignIn: (email: string) => void;
  onRestart: () => void;
}

export function PreviewPanel({ onSignIn, onRestart }: PreviewPanelProps): ReactElement {
  const [settings, setSettings] = useState(readPreviewSettings);
  const latestCode = useLatestCode();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Logo size={44} />
        <View>
          <Text variant="heading">Kilopost preview</Text>
          <Text variant="secondary">The phone app on the development server</Text>
        </View>
      </View>
      <Section title="Sign in as">
        <ListCard>
          {TEST_LOGINS.map(({ email, name, description }) => (
            <ListRow
              key={email}
              leading={<Avatar name={name} />}
              title={`${description} · ${name}`}
              subtitle={email}
              onPress={() => onSignIn(email)}
            />
          ))}
          <ListRow
            leading={<IconTile icon={Mail} />}
            title={latestCode ? `Sign-in code · ${latestCode.code}` : 'Any other address'}
            subtitle={latestCode?.email ?? 'Its sign-in code appears here'}
          />
        </ListCard>
      </Section>
      <Section title="Phone" action={{ label: 'Restart the app', onPress: onRestart }}>
        <ListCard>
          {SWITCHES.map(({ key, title, icon }) => (
            <SwitchRow
              key={key}
              leading={<IconTile icon={icon} tone="gray" />}
              title={title}
              value={settings[key]}
              onValueChange={value => {
                updatePreviewSettings({ [key]: value });
                setSettings(readPreviewSettings());
              }}
            />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}
