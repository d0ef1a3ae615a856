import { type Dispatch, type ReactElement, type SetStateAction, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { Text, TextButton } from '../../../../shared/ui';
import { SignatureInk } from '../../components/SignatureImage';
import {
  formatStrokes,
  type Point,
  scaleToSignature,
  SIGNATURE_SIZE,
  type Stroke,
} from '../../domain/signaturePath';

const INK_WIDTH = 2.4;

interface SignaturePadProps {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const padWidth = useRef(SIGNATURE_SIZE.width);

  const getPoint = ({ nativeEvent }: GestureResponderEvent): Point =>
    scaleToSignature({ x: nativeEvent.locationX, y: nativeEvent.locationY }, padWidth.current);

  const startStroke = (event: GestureResponderEvent): void => {
    const point = getPoint(event);
    onChange(current => [...current, [point]]);
  };

  const extendStroke = (event: GestureResponderEvent): void => {
    const point = getPoint(event);
    onChange(current => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  };

  return (
    <View className="w-full max-w-[480px] self-center overflow-hidden rounded-card border border-border bg-background">
      <View className="min-h-touch flex-row items-center justify-between gap-3 px-3.5">
        <Text variant="secondary" className="shrink">
          {t('briefing.signing.padHint')}
        </Text>
        <TextButton
          label={t('briefing.signing.clear')}
          isDisabled={strokes.length === 0}
          onPress={() => onChange([])}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('briefing.signing.pad')}
        style={{ aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height }}
        onLayout={event => {
          padWidth.current = event.nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
      >
        {/* A touch's location is relative to its target, which must be the pad itself. */}
        <View className="pointer-events-none absolute inset-0">
          <View className="absolute inset-x-5 bottom-[20%] h-px bg-gray-solid" />
          <SignatureInk path={formatStrokes(strokes)} strokeWidth={INK_WIDTH} />
        </View>
      </View>
    </View>
  );
}
