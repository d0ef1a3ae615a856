import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_CHIP = 350;

/** Whether a trailing chip or signature would leave too little width for a row's title. */
export function useIsRecordRowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_CHIP;
}
