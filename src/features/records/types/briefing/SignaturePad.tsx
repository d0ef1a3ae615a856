import { type Dispatch, type ReactElement, type SetStateAction, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, type NativeTouchEvent, View } from 'react-native';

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
const MAX_WIDTH = 480;
const ASPECT_RATIO = SIGNATURE_SIZE.width / SIGNATURE_SIZE.height;

interface SignaturePadProps {
  strokes: Stroke[];
  /** Of the drawing area, which narrows to keep its aspect ratio. */
  maxHeight: number;
  /** Whether saving replaces an earlier signature. */
  isReplacing: boolean;
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

/** On Android, a moving touch's own location is relative to whichever view is under the finger. */
function getPadPoint(touch: NativeTouchEvent, firstTouch: NativeTouchEvent): Point {
  return {
    x: firstTouch.locationX + touch.pageX - firstTouch.pageX,
    y: firstTouch.locationY + touch.pageY - firstTouch.pageY,
  };
}

export function SignaturePad({
  strokes,
  maxHeight,
  isReplacing,
  onChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const padWidth = useRef(SIGNATURE_SIZE.width);
  const firstTouch = useRef<NativeTouchEvent | null>(null);

  const startStroke = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    firstTouch.current = { ...touch };
    const point = scaleToSignature(getPadPoint(touch, touch), padWidth.current);
    onChange(current => [...current, [point]]);
  };

  const extendStroke = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    // A second finger, such as the thumb that holds the phone, draws nothing.
    if (!firstTouch.current || touch.identifier !== firstTouch.current.identifier) return;
    const point = scaleToSignature(getPadPoint(touch, firstTouch.current), padWidth.current);
    onChange(current => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  };

  return (
    <View
      className="w-full self-center overflow-hidden rounded-card border border-control-border bg-background"
      style={{ maxWidth: Math.min(MAX_WIDTH, maxHeight * ASPECT_RATIO) }}
    >
      <View className="min-h-touch flex-row items-center justify-between gap-3 px-3.5">
        <Text
          variant="secondary"
          color={isReplacing ? 'amber' : undefined}
          className="shrink py-1.5"
        >
          {t(isReplacing ? 'briefing.signing.replaceHint' : 'briefing.signing.padHint')}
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
        style={{ aspectRatio: ASPECT_RATIO }}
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
