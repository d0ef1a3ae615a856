import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { joinParts } from '../../../../shared/domain/joinParts';
import {
  Button,
  Chip,
  ConfirmSheet,
  Sheet,
  Text,
  useSheet,
  useWindowLayout,
} from '../../../../shared/ui';
import { encodeSignature, hasMinimumStrokeLength, type Stroke } from '../../domain/signaturePath';
import { type Attendee, findNextSignerIndex } from '../../domain/signatures';
import { SignaturePad } from './SignaturePad';

/** The height of everything above and below the pad's drawing area in landscape. */
const RESERVED_HEIGHT = 240;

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
  const discardSheet = useSheet();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useWindowLayout().isShort && width > height;
  const name = attendees[index]?.name ?? '';
  const hasSignature = hasMinimumStrokeLength(strokes);
  const nextIndex = findNextSignerIndex(attendees, index + 1);
  const position = t('briefing.signing.position', {
    number: index + 1,
    totalCount: attendees.length,
  });

  const closeSheet = (): void => setIsVisible(false);

  const showNextSigner = (): void => {
    setStrokes([]);
    if (nextIndex === null) closeSheet();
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
      onClose={hasSignature ? discardSheet.open : closeSheet}
      onHidden={onFinish}
      title={name}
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
      <View className={`shrink gap-3 ${isSideBySide ? 'flex-row' : ''}`}>
        {/* Only the text scrolls: a scroll view around the pad would take its vertical strokes. */}
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          className={isSideBySide ? 'flex-1' : 'grow-0'}
          contentContainerClassName="gap-2"
        >
          <View className="flex-row items-center gap-3">
            <Text color="muted-foreground" numberOfLines={2} className="flex-1">
              {joinParts(getTrade(name), teamName)}
            </Text>
            <Chip label={position} />
          </View>
          <Text>{t('briefing.signing.statement')}</Text>
        </ScrollView>
        <SignaturePad
          strokes={strokes}
          maxHeight={height - RESERVED_HEIGHT}
          isReplacing={isVisible && Boolean(attendees[index]?.signature)}
          onChange={setStrokes}
        />
      </View>
      <ConfirmSheet
        isVisible={discardSheet.isVisible}
        onClose={discardSheet.close}
        isDestructive
        icon={Eraser}
        title={t('briefing.signing.discard.title')}
        message={t('briefing.signing.discard.message')}
        confirmLabel={t('briefing.signing.discard.confirm')}
        cancelLabel={t('briefing.signing.discard.cancel')}
        onConfirm={closeSheet}
      />
    </Sheet>
  );
}
