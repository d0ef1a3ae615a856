import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getProcessName, TEAM_RECORD_TYPES } from '../../../../shared/domain/recordFields';
import { type DetailRow, getDetailRows, isSavedAsFinal, RecordLinkCard } from '../../../records';
import type { RecordDetail } from '../../domain/recordDetail';
import { FactGrid } from './FactGrid';
import { RaisedInstructions } from './RaisedInstructions';
import { ReadinessStepper } from './ReadinessStepper';
import { RowSection } from './RowSection';

/** Rows that the heading or the requirement card shows. */
const LEADING_ROW_KEYS = ['title', 'stakes', 'requirement', 'targetOrg'];
/** Rows that the comparison with the approved sample shows. */
const COMPARED_ROW_KEYS = ['parameters', 'sample'];

/** The record's facts, texts, lists and links. */
export function RecordBody({ detail }: { detail: RecordDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, record, content, sample } = detail;
  const allRows = useMemo(() => getDetailRows(content), [content]);
  const shownKeys = sample ? [...LEADING_ROW_KEYS, ...COMPARED_ROW_KEYS] : LEADING_ROW_KEYS;
  const rows = allRows.filter(row => !shownKeys.includes(row.key));
  const authorRow: DetailRow = {
    kind: 'fact',
    key: 'author',
    label: t('approvals.detail.author'),
    text: record?.actions[0]?.actorName ?? t('approvals.timeline.you'),
  };
  const hasSteps =
    TEAM_RECORD_TYPES.some(type => type === content.type) && getProcessName(content) !== '';

  return (
    <>
      {hasSteps && <ReadinessStepper recordId={id} />}
      <FactGrid rows={[...rows, authorRow]} />
      {rows.map(row => (
        <RowSection key={row.key} row={row} />
      ))}
      {rows
        .filter(row => row.kind === 'link')
        .map(row => (
          <RecordLinkCard key={row.key} recordId={row.recordId} label={row.label} />
        ))}
      {isSavedAsFinal(content.type) && <RaisedInstructions recordId={id} />}
    </>
  );
}
