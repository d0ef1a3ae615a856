import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile, RecordContent, RecordOfType } from '../../../../shared/domain/models';
import { Icon, Section, Text, Touchable, useSheet } from '../../../../shared/ui';
import { AttachmentGallery, PhotoImage, PhotoViewer } from '../../../attachments';
import { getSubmittedFiles, useRecordOpening } from '../../../records';
import { compareParameters, comparePassRates } from '../../domain/sampleComparison';
import { listPhotos } from '../../domain/submissions';
import { ComparisonTable } from './ComparisonTable';

const TILE_CLASS_NAME = 'aspect-[1.4] flex-1 overflow-hidden rounded-input';

function PhotoTile({ label, photos }: { label: string; photos: AttachedFile[] }): ReactElement {
  const { t } = useTranslation();
  const viewer = useSheet();
  const [coverPhoto] = photos;
  const labelView = (
    <View className="absolute inset-x-2 bottom-2 items-start">
      <View className="max-w-full rounded-input bg-asphalt px-2.5 py-1">
        <Text variant="captionStrong" color="on-primary">
          {label}
        </Text>
      </View>
    </View>
  );

  if (!coverPhoto) {
    return (
      <View className={`${TILE_CLASS_NAME} items-center justify-center gap-1 bg-muted pb-7`}>
        <Icon icon={ImageOff} color="gray" />
        <Text variant="caption" color="gray">
          {t('approvals.sample.noPhoto')}
        </Text>
        {labelView}
      </View>
    );
  }
  return (
    <View className={TILE_CLASS_NAME}>
      <Touchable
        aria-label={t('approvals.sample.openPhotos', { label, count: photos.length })}
        onPress={viewer.open}
        className="flex-1"
      >
        <PhotoImage photoId={coverPhoto.id} variant="preview" className="flex-1" />
        {labelView}
        {photos.length > 1 && (
          <View className="absolute right-2 top-2 flex-row items-center gap-1 rounded-full bg-scrim px-2 py-1">
            <Icon icon={Images} size={13} color="on-primary" />
            <Text variant="captionStrong" color="on-primary">
              {photos.length}
            </Text>
          </View>
        )}
      </Touchable>
      {viewer.isVisible && <PhotoViewer photos={photos} initialIndex={0} onClose={viewer.close} />}
    </View>
  );
}

interface SampleComparisonProps {
  sample: RecordOfType<'firstPiece'>;
  teamPiece: RecordContent<'teamFirstPiece'>;
  /** The team piece's files. */
  files: AttachedFile[];
}

export function SampleComparison({
  sample,
  teamPiece,
  files,
}: SampleComparisonProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useRecordOpening();

  return (
    <Section
      title={t('approvals.sample.title')}
      action={{ label: sample.serialNo ?? sample.title, onPress: () => openRecord(sample.id) }}
    >
      <View className="flex-row gap-2">
        <PhotoTile
          label={t('approvals.sample.sample')}
          photos={listPhotos(getSubmittedFiles(sample))}
        />
        <PhotoTile label={t('approvals.sample.team')} photos={listPhotos(files)} />
      </View>
      <ComparisonTable
        heading={t('records.sections.parameters')}
        rows={compareParameters(sample, teamPiece)}
        flagLabel={t('approvals.sample.different')}
      />
      <ComparisonTable
        heading={t('approvals.sample.passRate')}
        rows={comparePassRates(sample, teamPiece)}
        flagLabel={t('approvals.sample.lower')}
      />
      <AttachmentGallery files={files.filter(file => file.kind === 'pdf')} />
    </Section>
  );
}
