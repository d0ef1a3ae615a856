import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useSectionScroll } from '../hooks/useSectionScroll';

const SECTION_HEIGHTS = [800, 800, 200, 200];
const END_OFFSET = 1_400;

function renderSections() {
  const { result } = renderHook(useSectionScroll);
  SECTION_HEIGHTS.forEach((height, index) => result.current.setSectionHeight(index, height));

  function scrollTo(y: number) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: 2_000 },
      layoutMeasurement: { height: 600 },
    };
    act(() =>
      result.current.trackScroll({ nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>),
    );
  }
  return { result, scrollTo };
}

it('selects the section at the top of the view', () => {
  const { result, scrollTo } = renderSections();

  scrollTo(900);

  expect(result.current.activeIndex).toBe(1);
});

it('selects the last section at the end of the form', () => {
  const { result, scrollTo } = renderSections();

  scrollTo(END_OFFSET);

  expect(result.current.activeIndex).toBe(3);
});

it('keeps a requested section that cannot reach the top', () => {
  const { result, scrollTo } = renderSections();
  act(() => result.current.scrollToSection(2));

  scrollTo(END_OFFSET);

  expect(result.current.activeIndex).toBe(2);
});
