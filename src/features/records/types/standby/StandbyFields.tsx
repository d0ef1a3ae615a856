import dayjs from 'dayjs';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../../shared/application/useNow';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import { Banner, Button, Field } from '../../../../shared/ui';
import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField, FormTimeField } from '../../components/editor/FormFields';
import { OpeningFields } from '../../components/editor/SubjectFields';
import { formatTimeSpan } from '../../domain/recordTimes';

const BOUNDARY_ICONS = { start: CirclePlay, end: CircleStop };

/** The "now" button goes once there is a time, so that a stray tap cannot replace it. */
function BoundaryField({
  form,
  boundary,
}: SectionProps & { boundary: 'start' | 'end' }): ReactElement {
  const { t } = useTranslation();
  const { serverClock } = useWorkspace();
  const { error, ...binding } = bindField<string | null>(form, `extra.${boundary}At`);
  return (
    <Field error={error}>
      <View className="flex-row items-end gap-2.5">
        <FormTimeField className="flex-1" label={t(`supervision.${boundary}At`)} {...binding} />
        {binding.value === null && (
          <Button
            variant="secondary"
            className="min-w-32"
            icon={BOUNDARY_ICONS[boundary]}
            label={t(`supervision.${boundary}Now`)}
            onPress={() => form.setFieldValue(binding.path, serverClock.getTimestamp())}
          />
        )}
      </View>
    </Field>
  );
}

function DurationBanner({
  startAt,
  endAt,
}: {
  startAt: string;
  endAt: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const startMs = Date.parse(startAt);
  const endMs = endAt === null ? Math.max(nowMs, startMs) : Date.parse(endAt);
  if (endMs < startMs) return null;

  const duration = formatTimeSpan(startAt, endMs);
  return (
    <Banner
      icon={Timer}
      tone="violet"
      title={t(endAt === null ? 'supervision.running' : 'supervision.lasted', { duration })}
      message={dayjs(startMs).isSame(endMs, 'day') ? undefined : t('supervision.crossesMidnight')}
    />
  );
}

export function StandbyFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { startAt, endAt } = form.values.extra;
  return (
    <>
      <OpeningFields form={form} />
      <FormTextField
        isWrapping
        label={t('supervision.operation')}
        placeholder={t('supervision.operationPlaceholder')}
        {...bindField(form, 'extra.operation')}
      />
      <BoundaryField form={form} boundary="start" />
      <BoundaryField form={form} boundary="end" />
      {startAt !== null && <DurationBanner startAt={startAt} endAt={endAt} />}
      <ClosingFields form={form} hasTime={false} />
    </>
  );
}
