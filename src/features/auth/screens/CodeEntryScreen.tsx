import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInScreenProps } from '../../../shared/navigation/routes';
import { TextButton } from '../../../shared/ui';
import { CodeForm } from '../components/CodeForm';
import { StepLayout } from '../components/StepLayout';

export function CodeEntryScreen({
  navigation,
  route,
}: SignInScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout title={t('auth.signIn.title')}>
      <CodeForm email={route.params.email}>
        <TextButton
          icon={Pencil}
          label={t('auth.code.changeAddress')}
          onPress={navigation.goBack}
        />
      </CodeForm>
    </StepLayout>
  );
}
