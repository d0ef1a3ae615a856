import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile, RecordContent } from '../../../../shared/domain/models';
import { Card, Text } from '../../../../shared/ui';
import { AttachmentGallery } from '../../../attachments';

interface RequirementCardProps {
  content: RecordContent<'instruction'>;
  files: AttachedFile[];
}

export function RequirementCard({ content, files }: RequirementCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="gap-1.5">
        <Text role="heading" variant="section">
          {t('supervision.requirement')}
        </Text>
        <Text selectable>{content.extra.requirement}</Text>
      </View>
      <AttachmentGallery files={files} />
      {content.extra.targetOrg !== '' && (
        <View accessible className="gap-px">
          <Text variant="secondary">{t('supervision.targetOrg')}</Text>
          <Text variant="bodyMedium">{content.extra.targetOrg}</Text>
        </View>
      )}
    </Card>
  );
}
