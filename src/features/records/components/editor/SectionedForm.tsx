import type { FormikProps } from 'formik';
import { memo, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { FormScrollView, GUTTER, Pill, PillRow, useWindowLayout } from '../../../../shared/ui';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import type { EditorSections, SectionName, SectionProps } from './EditorForm';

interface SectionPillsProps {
  sections: EditorSections;
  activeIndex: number;
  onSelect: (index: number) => void;
}

const SectionPills = memo(function SectionPills({
  sections,
  activeIndex,
  onSelect,
}: SectionPillsProps): ReactElement {
  const { t } = useTranslation();
  const rowRef = useRef<ScrollView>(null);
  const pillOffsets = useRef<number[]>([]);
  const names = Object.keys(sections) as SectionName[];

  // The row starts at the previous pill, which keeps the current one and its neighbors in view.
  useEffect(() => {
    const offset = pillOffsets.current[activeIndex - 1] ?? GUTTER;
    rowRef.current?.scrollTo({ x: offset - GUTTER });
  }, [activeIndex]);

  return (
    <PillRow ref={rowRef}>
      {names.map((name, index) => (
        <View
          key={name}
          onLayout={event => {
            pillOffsets.current[index] = event.nativeEvent.layout.x;
          }}
        >
          <Pill
            label={t(`records.sections.${name}`)}
            isSelected={index === activeIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </PillRow>
  );
});

interface SectionedFormProps extends SectionProps {
  sections: EditorSections;
  submitState: Pick<FormikProps<unknown>, 'isSubmitting' | 'submitCount'>;
  /** Shown above the first section. */
  notices: ReactNode;
}

export function SectionedForm({
  form,
  sections,
  submitState,
  notices,
}: SectionedFormProps): ReactElement {
  const scroll = useSectionScroll();
  // In a short window, the focused field needs all the height above the keyboard.
  const hasPills = !useWindowLayout().isShort;
  return (
    <>
      {hasPills && (
        <SectionPills
          sections={sections}
          activeIndex={scroll.activeIndex}
          onSelect={scroll.scrollToSection}
        />
      )}
      <FormScrollView ref={scroll.scrollViewRef} form={submitState} onScroll={scroll.trackScroll}>
        <View>
          {Object.entries(sections).map(([name, SectionFields], index) => (
            <View
              key={name}
              className="gap-4 pb-4"
              onLayout={event => scroll.setSectionHeight(index, event.nativeEvent.layout.height)}
            >
              {index === 0 && notices}
              <SectionFields form={form} />
            </View>
          ))}
        </View>
      </FormScrollView>
    </>
  );
}
