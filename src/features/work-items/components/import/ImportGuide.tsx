import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  FirstLineIcon,
  IconTile,
  ListCard,
  ListRow,
  ScreenScrollView,
  Section,
  Text,
} from '../../../../shared/ui';
import { useTemplateSharing } from '../../hooks/useTemplateSharing';
import { SampleSheet } from './SampleSheet';

const RULE_KEYS = ['parents', 'stakes', 'extras'] as const;

export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  const shareTemplate = useTemplateSharing();
  return (
    <ScreenScrollView>
      <Card className="flex-row gap-3">
        <IconTile icon={FileSpreadsheet} tone="green" />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle">{t('workItemImport.guide.title')}</Text>
          <Text variant="secondary">{t('workItemImport.guide.hint')}</Text>
        </View>
      </Card>
      <Section title={t('workItemImport.guide.sample')}>
        <SampleSheet />
        <View className="gap-2.5 px-1 pb-2 pt-1">
          {RULE_KEYS.map(key => (
            <View key={key} className="flex-row gap-2.5">
              <FirstLineIcon icon={Check} size={18} color="green" lineHeight={20} />
              <Text variant="note" className="flex-1">
                {t(`workItemImport.guide.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      </Section>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Share} />}
          title={t('workItemImport.template.share')}
          subtitle={t('workItemImport.template.hint')}
          onPress={shareTemplate}
        />
      </ListCard>
    </ScreenScrollView>
  );
}
