import Link from 'lucide-react-native/icons/link';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { joinParts } from '../../../../shared/domain/joinParts';
import { ChoiceSheet, Text, TextButton, useSheet } from '../../../../shared/ui';
import type { FieldBinding } from '../../components/editor/EditorForm';
import { RecordLinkCard } from '../../components/RecordLinkCard';
import { getStatusLabel } from '../../domain/recordLabels';
import { listRecentBriefings } from '../../infrastructure/recordLinks';

/** The briefing that a first piece follows. It is absent while the project has none. */
export const BriefingLinkField = memo(function BriefingLinkField({
  path,
  value,
  setFieldValue,
}: FieldBinding<string | null>): ReactElement | null {
  const { t } = useTranslation();
  const projectId = useCurrentProject().id;
  const sheet = useSheet();
  const { data: briefings = [] } = useLocalQuery(['recentBriefings', projectId], database =>
    listRecentBriefings(database, projectId),
  );
  if (value === null && briefings.length === 0) return null;

  const choices = briefings.map(({ id, title, serialNo, teamName, status, outboxState }) => ({
    value: id,
    label: title,
    description: joinParts(
      serialNo,
      teamName,
      outboxState ? t(`sync.states.${outboxState}`) : getStatusLabel('briefing', status),
    ),
  }));

  return (
    <View className="-mt-3">
      {value === null ? (
        <TextButton
          icon={Link}
          label={t('firstPiece.chooseBriefing')}
          className="-mb-3 self-start"
          onPress={sheet.open}
        />
      ) : (
        <>
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="label" className="shrink">
              {t('firstPiece.briefing')}
            </Text>
            <TextButton label={t('firstPiece.changeBriefing')} onPress={sheet.open} />
          </View>
          <RecordLinkCard recordId={value} />
        </>
      )}
      <ChoiceSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('firstPiece.briefing')}
        choices={[{ value: null, label: t('firstPiece.noBriefing') }, ...choices]}
        selectedValue={value}
        onSelect={recordId => setFieldValue(path, recordId)}
      />
    </View>
  );
});
