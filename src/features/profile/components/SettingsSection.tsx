import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Preferences, usePreferences } from '../../../shared/application/preferencesContext';
import {
  type Choice,
  ChoiceSheet,
  type IconSource,
  IconTile,
  ListCard,
  ListRow,
  Section,
  useSheet,
} from '../../../shared/ui';
import { DigestRow } from './DigestRow';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconSource;
  title: string;
  choices: Choice<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  choices,
}: PreferenceRowProps<Name>): ReactElement {
  const { preferences, updatePreferences } = usePreferences();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={choices.find(choice => choice.value === preferences[name])?.label}
        onPress={sheet.open}
      />
      <ChoiceSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        choices={choices}
        selectedValue={preferences[name]}
        onSelect={value => updatePreferences({ [name]: value })}
      />
    </>
  );
}

export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.settings.title')}>
      <ListCard>
        <PreferenceRow
          name="language"
          icon={Languages}
          title={t('profile.settings.language')}
          // A language has its own name, which a user who cannot read the current one recognizes.
          choices={[
            { value: 'system', label: t('profile.settings.system') },
            { value: 'en', label: 'English' },
            { value: 'zh', label: '简体中文' },
          ]}
        />
        <PreferenceRow
          name="appearance"
          icon={SunMoon}
          title={t('profile.settings.appearance')}
          choices={[
            { value: 'system', icon: Smartphone, label: t('profile.settings.system') },
            {
              value: 'light',
              icon: Sun,
              label: t('profile.settings.light'),
              description: t('profile.settings.lightHint'),
            },
            {
              value: 'dark',
              icon: Moon,
              label: t('profile.settings.dark'),
              description: t('profile.settings.darkHint'),
            },
          ]}
        />
        <DigestRow />
      </ListCard>
    </Section>
  );
}
