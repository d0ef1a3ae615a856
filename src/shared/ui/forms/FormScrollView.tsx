import type { FormikProps } from 'formik';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView, type ScrollViewProps, View } from 'react-native';

import { useServices } from '../../application/servicesContext';
import { ErrorViewRegistryContext } from '../fields/errorViewRegistry';
import { useScreenScroll } from '../layout/useScreenScroll';
import { GUTTER } from '../theme/tokens';

interface FormScrollViewProps extends Pick<ScrollViewProps, 'onScroll'> {
  form: Pick<FormikProps<unknown>, 'isSubmitting' | 'submitCount'>;
  children: ReactNode;
  ref?: RefObject<ScrollView | null>;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Keeps the focused field above the keyboard, and scrolls to the first error after a submit. */
export function FormScrollView({
  form,
  children,
  onScroll,
  ref,
}: FormScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const { views } = useServices();
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const { frameStyle, paddingHorizontal, scrollProps } = useScreenScroll(onScroll);

  const scrollToFirstError = useEffectEvent(async () => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    AccessibilityInfo.announceForAccessibility(t('common.checkFields'));
    const tops = await Promise.all([...errorViews].map(view => measureTop(view, content)));
    scrollViewRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - GUTTER, 0) });
  });

  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) void scrollToFirstError();
  }, [form.isSubmitting, form.submitCount]);

  return (
    <View style={frameStyle}>
      <views.KeyboardAwareScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal }}
        {...scrollProps}
      >
        <View ref={contentRef} collapsable={false} className="gap-4 pb-6 pt-2">
          <ErrorViewRegistryContext value={errorViews}>{children}</ErrorViewRegistryContext>
        </View>
      </views.KeyboardAwareScrollView>
    </View>
  );
}
