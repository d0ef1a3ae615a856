import { type RefObject, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** A section becomes current when its top is this close to the top of the view. */
const ACTIVATION_DISTANCE = 120;

interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  activeIndex: number;
  setSectionHeight: (index: number, height: number) => void;
  scrollToSection: (index: number) => void;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

function getSectionTop(heights: number[], index: number): number {
  return heights.slice(0, index).reduce((top, height) => top + height, 0);
}

/** Connects pills to sections that follow one another without gaps in one scroll view. */
export function useSectionScroll(): SectionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const heights = useRef<number[]>([]);
  const requestedIndex = useRef(-1);
  const [activeIndex, setActiveIndex] = useState(0);

  const scrollToSection = useCallback((index: number) => {
    requestedIndex.current = index;
    setActiveIndex(index);
    scrollViewRef.current?.scrollTo({ y: getSectionTop(heights.current, index) });
  }, []);

  const trackScroll: SectionScroll['trackScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const reachedSections = heights.current.filter(
      (_height, index) =>
        getSectionTop(heights.current, index) <= contentOffset.y + ACTIVATION_DISTANCE,
    );
    const topIndex = Math.max(reachedSections.length - 1, 0);
    const isAtEnd =
      contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    // The last sections may be too short to reach the top, where `topIndex` would select them.
    const endIndex =
      requestedIndex.current >= topIndex ? requestedIndex.current : heights.current.length - 1;
    setActiveIndex(isAtEnd ? endIndex : topIndex);
  };

  const setSectionHeight = (index: number, height: number): void => {
    heights.current[index] = height;
  };

  return { scrollViewRef, activeIndex, setSectionHeight, scrollToSection, trackScroll };
}
