import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  EmptyIllustration,
  ProgressTrack,
  Text,
  useWindowLayout,
} from '../../../shared/ui';

export function GenerationProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useWindowLayout();
  return (
    <>
      <View className="flex-1 items-center justify-center gap-1.5 px-8 pb-12">
        {!isShort && <EmptyIllustration icon={FileText} tone="blue" />}
        <Text variant="heading" className="mt-4 text-center">
          {t('documents.viewer.preparing')}
        </Text>
        <Text color="muted-foreground" className="max-w-80 text-center">
          {t('documents.viewer.preparingHint')}
        </Text>
        <View className="mt-4 w-full max-w-64">
          <ProgressTrack fraction={fraction} label={t('documents.viewer.preparing')} />
        </View>
        <Text variant="mono">{Math.round(fraction * 100)}%</Text>
      </View>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={navigation.goBack}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
