import { type ReactElement, useState } from 'react';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import { ShowMoreButton, Text } from '../../../shared/ui';
import { RecordRow } from '../../records';
import { listGroupRecords } from '../infrastructure/groupQueries';

const PAGE_SIZE = 12;

interface GroupRecordsProps {
  workItemId: string;
  recordCount: number;
}

export function GroupRecords({ workItemId, recordCount }: GroupRecordsProps): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: records = [] } = useLocalQuery(
    ['documentGroupRecords', workItemId, limit],
    database => listGroupRecords(database, workItemId, limit),
    { shouldKeepPreviousData: true },
  );
  return (
    <>
      {records.map(record => (
        <RecordRow
          key={record.id}
          record={record}
          subtitle={
            <>
              <Text variant="mono">{record.serialNo}</Text> · {formatFullDate(record.occurredAt)}
            </>
          }
        />
      ))}
      {recordCount > limit && (
        <ShowMoreButton
          hiddenCount={recordCount - limit}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
