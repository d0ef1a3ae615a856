import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../application/servicesContext';
import { TextButton } from '../buttons/TextButton';
import { Text } from '../primitives/Text';

export function CopyableText({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <View className="rounded-input bg-muted px-3.5 pb-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section" className="shrink">
          {label}
        </Text>
        <TextButton
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'common.copied' : 'common.copy')}
          onPress={() => void operatingSystem.copyToClipboard(text).then(() => setIsCopied(true))}
        />
      </View>
      <Text selectable variant="note">
        {text}
      </Text>
    </View>
  );
}
