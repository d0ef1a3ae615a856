import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  CardSegment,
  IconButton,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../../shared/ui';
import { SignatureImage } from '../../components/SignatureImage';
import type { Attendee } from '../../domain/signatures';

const SIGNATURE_WIDTH = 76;

interface AttendeeRowProps extends Attendee {
  index: number;
  isLast: boolean;
  trade: string;
  onSign: (index: number) => void;
  onRemove: (name: string, hasSigned: boolean) => void;
}

export const AttendeeRow = memo(function AttendeeRow({
  name,
  signature,
  isSignatureOutdated,
  index,
  isLast,
  trade,
  onSign,
  onRemove,
}: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const hasAvatar = !useWindowLayout().isNarrow;
  return (
    <CardSegment isFirst={index === 0} isLast={isLast}>
      <View className="flex-row items-center">
        <Touchable
          onPress={() => onSign(index)}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-3.5"
        >
          {hasAvatar && <Avatar name={name} tone={signature ? 'green' : 'blue'} />}
          <View className="flex-1">
            <Text variant="rowTitle">{name}</Text>
            {trade ? <Text variant="secondary">{trade}</Text> : null}
          </View>
          {signature ? (
            <SignatureImage signature={signature} width={SIGNATURE_WIDTH} />
          ) : (
            <Text variant="labelStrong" color="blue">
              {t('briefing.attendees.sign')}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon={X}
          iconSize={18}
          color="muted-foreground"
          label={t('briefing.attendees.remove', { name })}
          onPress={() => onRemove(name, signature !== null)}
        />
      </View>
      {isSignatureOutdated && (
        <Text
          variant="caption"
          color="amber"
          className={`-mt-1.5 pb-2.5 pr-3.5 ${hasAvatar ? 'pl-[66px]' : 'pl-3.5'}`}
        >
          {t('briefing.outdatedSignature')}
        </Text>
      )}
    </CardSegment>
  );
});
