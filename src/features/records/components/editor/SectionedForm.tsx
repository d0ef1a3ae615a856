import type { FormikProps } from 'formik';
import { memo, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { FormScrollView, Pill, PillRow } from '../../../../shared/ui';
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
  const names = Object.keys(sections) as SectionName[];
  const isInSecondHalf = activeIndex >= names.length / 2;

  // Keeps the current pill in view on a phone that is narrower than the row.
  useEffect(() => {
    if (isInSecondHalf) rowRef.current?.scrollToEnd();
    else rowRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <PillRow ref={rowRef}>
      {names.map((name, index) => (
        <Pill
          key={name}
          label={t(`records.sections.${name}`)}
          isSelected={index === activeIndex}
          onPress={() => onSelect(index)}
        />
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
  return (
    <>
      <SectionPills
        sections={sections}
        activeIndex={scroll.activeIndex}
        onSelect={scroll.scrollToSection}
      />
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
