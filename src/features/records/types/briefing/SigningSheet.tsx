import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '../../../../shared/ui';
import { encodeSignature, hasEnoughInk, type Stroke } from '../../domain/signaturePath';
import { type Attendee, findNextSignerIndex } from '../../domain/signatures';
import { SignaturePad } from './SignaturePad';

interface SigningSheetProps {
  attendees: Attendee[];
  initialIndex: number;
  teamName: string;
  getTrade: (name: string) => string;
  onSign: (name: string, path: string) => void;
  /** Called after the sheet has closed. */
  onFinish: () => void;
}

/** Opens on mount and passes from each attendee to the next one who has yet to sign. */
export function SigningSheet({
  attendees,
  initialIndex,
  teamName,
  getTrade,
  onSign,
  onFinish,
}: SigningSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [index, setIndex] = useState(initialIndex);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const name = attendees[index]?.name ?? '';
  const hasSignature = hasEnoughInk(strokes);
  const nextIndex = findNextSignerIndex(attendees, index + 1);
  const position = t('briefing.signing.position', {
    number: index + 1,
    totalCount: attendees.length,
  });

  const showNextSigner = (): void => {
    setStrokes([]);
    if (nextIndex === null) setIsVisible(false);
    else setIndex(nextIndex);
  };

  const saveSignature = (): void => {
    onSign(name, encodeSignature(strokes));
    showNextSigner();
  };

  return (
    <Sheet
      layout="fixed"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onFinish}
      title={name}
      message={[getTrade(name), teamName, position].filter(text => text !== '').join(' · ')}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            label={t('briefing.signing.skip')}
            isDisabled={hasSignature}
            onPress={showNextSigner}
          />
          <Button
            className="flex-1"
            icon={nextIndex === null ? Check : ArrowRight}
            label={t(`briefing.signing.${nextIndex === null ? 'saveAndFinish' : 'saveAndNext'}`)}
            isDisabled={!hasSignature}
            onPress={saveSignature}
          />
        </View>
      }
    >
      <Text>{t('briefing.signing.statement', { name })}</Text>
      <SignaturePad
        strokes={strokes}
        isReplacing={isVisible && Boolean(attendees[index]?.signature)}
        onChange={setStrokes}
      />
    </Sheet>
  );
}
