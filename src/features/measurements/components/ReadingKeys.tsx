import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../shared/ui';

const KEY_CLASS_NAME = 'min-h-touch flex-row items-center justify-center gap-1.5 rounded-[10px]';

interface ReadingKeysProps {
  onToggleSign: () => void;
  onDone: () => void;
  onNext: () => void;
}

/** The keys that the iPhone's decimal pad lacks, as a full row of the grid. */
export function ReadingKeys({ onToggleSign, onDone, onNext }: ReadingKeysProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full flex-row gap-1.5 p-[3px]">
      <Touchable
        aria-label={t('common.toggleSign')}
        onPress={onToggleSign}
        className={`${KEY_CLASS_NAME} flex-1 bg-blue-fill`}
      >
        <Icon icon={Diff} size={18} color="blue" />
      </Touchable>
      <Touchable onPress={onDone} className={`${KEY_CLASS_NAME} flex-1 bg-blue-fill`}>
        <Text variant="labelStrong" color="blue">
          {t('common.done')}
        </Text>
      </Touchable>
      <Touchable onPress={onNext} className={`${KEY_CLASS_NAME} flex-[2] bg-primary`}>
        <Text variant="labelStrong" color="on-primary">
          {t('measurements.next')}
        </Text>
        <Icon icon={ArrowRight} size={16} color="on-primary" />
      </Touchable>
    </View>
  );
}
