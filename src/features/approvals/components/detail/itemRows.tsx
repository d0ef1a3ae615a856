import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFullDateTime } from '../../../../shared/i18n/dateFormats';
import { Chip, Text } from '../../../../shared/ui';
import {
  type DetailRow,
  formatDeviation,
  isTestItemPassed,
  SignatureImage,
} from '../../../records';
import { formatQuantity, formatTestLimits } from '../../domain/itemTexts';
import { ResultChip } from '../ResultChip';

type ItemOf<Kind extends DetailRow['kind']> = Extract<
  DetailRow,
  { kind: Kind; items: unknown[] }
>['items'][number];

export function CheckpointRow({ item }: { item: ItemOf<'checklist'> }): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3 px-3.5 py-3">
      <View className="flex-1 gap-0.5 pt-px">
        <Text>{item.label}</Text>
        {item.note !== '' && <Text variant="secondary">{item.note}</Text>}
      </View>
      <ResultChip result={item.result} />
    </View>
  );
}

export function ParameterRow({ item }: { item: ItemOf<'parameters'> }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-3.5 py-3">
      <Text color="muted-foreground" className="max-w-full">
        {item.name}
      </Text>
      <Text variant="bodyMedium" className="max-w-full">
        {item.value}
      </Text>
    </View>
  );
}

export function ProblemRow({ item }: { item: ItemOf<'problems'> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-3.5 py-3">
      {item.problem !== '' && (
        <Text selectable variant="bodyMedium">
          {item.problem}
        </Text>
      )}
      {item.treatment !== '' && (
        <View className="gap-0.5 rounded-input bg-muted px-3 py-2.5">
          <Text variant="secondary">{t('firstPiece.problems.treatment')}</Text>
          <Text selectable variant="note">
            {item.treatment}
          </Text>
        </View>
      )}
    </View>
  );
}

export function TestItemRow({ item }: { item: ItemOf<'testItems'> }): ReactElement {
  const { t } = useTranslation();
  const isPassed = isTestItemPassed(item);
  const figures = [
    {
      label: t('inspections.testItems.measured'),
      text: formatQuantity(item.measured, item.unit),
      isFlagged: false,
    },
    {
      label: t('inspections.testItems.deviation'),
      text: `${formatDeviation(item)} ${item.unit}`.trim(),
      isFlagged: !isPassed,
    },
  ];

  return (
    <View accessible className="gap-2.5 px-3.5 py-3">
      <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-2">
        <View className="max-w-full">
          <Text variant="rowTitle">{item.name}</Text>
          <Text variant="secondary">{formatTestLimits(item)}</Text>
        </View>
        <ResultChip
          result={isPassed ? 'pass' : 'fail'}
          label={t(`inspections.testItems.${isPassed ? 'passed' : 'failed'}`)}
        />
      </View>
      <View className="flex-row gap-1.5">
        {figures.map(({ label, text, isFlagged }) => (
          <View
            key={label}
            className={`flex-1 justify-between rounded-input px-3 py-2 ${isFlagged ? 'bg-red-fill' : 'bg-muted'}`}
          >
            <Text variant="caption" color={isFlagged ? 'red' : 'muted-foreground'}>
              {label}
            </Text>
            <Text variant="monoLarge" color={isFlagged ? 'red' : 'foreground'} numberOfLines={3}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function SignedAttendeeRow({ item }: { item: ItemOf<'attendees'> }): ReactElement {
  const { t } = useTranslation();
  const { name, signature, isSignatureOutdated } = item;
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
      <View accessible className="flex-1">
        <Text variant="rowTitle">{name}</Text>
        {signature && signature.trade !== '' && <Text variant="secondary">{signature.trade}</Text>}
        {signature && (
          <Text variant="caption" color="muted-foreground">
            {formatFullDateTime(signature.signedAt)}
          </Text>
        )}
        {isSignatureOutdated && (
          <Text variant="secondary" color="amber">
            {t('briefing.outdatedSignature')}
          </Text>
        )}
      </View>
      {signature ? (
        <SignatureImage signature={signature} />
      ) : (
        <Chip label={t('approvals.detail.notSigned')} />
      )}
    </View>
  );
}
