import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncStatus } from '../../../../shared/application/useSyncStatus';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import type { QualityRecord } from '../../../../shared/domain/models';
import {
  Banner,
  type IconSource,
  IconTile,
  ListCard,
  Text,
  type Tone,
} from '../../../../shared/ui';
import type { Finding } from '../../domain/approvalFindings';
import { findPhotoWarning, listApprovalFindings } from '../../infrastructure/findingQueries';
import { ExpandableList } from '../ExpandableList';

const INITIAL_FINDING_COUNT = 4;

interface FindingRowProps extends Omit<Finding, 'severity'> {
  icon: IconSource;
  tone: Tone;
}

const SEVERITY_STYLES: Record<Finding['severity'], { icon: IconSource; tone: Tone }> = {
  failure: { icon: X, tone: 'red' },
  warning: { icon: TriangleAlert, tone: 'amber' },
};

function FindingRow({ icon, tone, title, detail }: FindingRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
      <IconTile icon={icon} tone={tone} shape="circle" />
      <View className="flex-1">
        <Text variant="labelStrong">{title}</Text>
        {detail !== '' && <Text variant="secondary">{detail}</Text>}
      </View>
    </View>
  );
}

export const ApprovalFindings = memo(function ApprovalFindings({
  record,
}: {
  record: QualityRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { attachmentStore, database } = useWorkspace();
  const isOffline = useSyncStatus('isOffline');
  // Read during the first render, so that the sheet never offers approval without them.
  const findings = useMemo(() => {
    const photoWarning = isOffline ? findPhotoWarning(attachmentStore, record) : null;
    return listApprovalFindings(database, record).concat(photoWarning ?? []);
  }, [attachmentStore, database, isOffline, record]);

  if (findings.length === 0) {
    return <Banner icon={CircleCheck} tone="green" message={t('approvals.findings.none')} />;
  }
  return (
    <ExpandableList items={findings} initialCount={INITIAL_FINDING_COUNT}>
      {visibleFindings => (
        <ListCard>
          {visibleFindings.map(({ severity, ...texts }, index) => (
            <FindingRow key={index} {...SEVERITY_STYLES[severity]} {...texts} />
          ))}
        </ListCard>
      )}
    </ExpandableList>
  );
});
