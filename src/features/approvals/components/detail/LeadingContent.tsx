import type { ReactElement } from 'react';

import { AttachmentGallery } from '../../../attachments';
import type { RecordDetail } from '../../domain/recordDetail';
import { SampleComparison } from '../review/SampleComparison';
import { RequirementCard } from './RequirementCard';

/** The record's files, inside the view that its type opens with. */
export function LeadingContent({ detail }: { detail: RecordDetail }): ReactElement {
  const { content, files, sample } = detail;
  if (content.type === 'instruction') return <RequirementCard content={content} files={files} />;
  if (content.type === 'teamFirstPiece' && sample) {
    return <SampleComparison sample={sample} teamPiece={content} files={files} />;
  }
  return <AttachmentGallery files={files} />;
}
