import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import { ListRow } from '../../../shared/ui';
import type { DrawingRevision } from '../domain/drawingRegister';
import { RevisionStatusChip } from './RevisionLabels';

interface RevisionRowProps {
  drawing: DrawingRevision;
  onPress?: () => void;
}

/** One entry of a drawing's history: the revision, when and by whom it was uploaded, and its status. */
export function RevisionRow({ drawing, onPress }: RevisionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('drawings.revision', { revision: drawing.revision })}
      subtitle={joinParts(formatFullDate(drawing.createdAt), drawing.createdByName)}
      trailing={<RevisionStatusChip drawing={drawing} />}
      onPress={onPress}
    />
  );
}
