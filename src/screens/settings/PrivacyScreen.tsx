import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import PixelText from '../../components/common/PixelText';
import Screen from '../../components/common/Screen';
import { getPrivacyPolicyUrl } from '../../config/privacy';
import { useToastStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';

const TOPICS = ['collection', 'runs', 'health', 'maps', 'files', 'deletion'] as const;

export default function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const showError = useToastStore((state) => state.showError);
  const policyUrl = getPrivacyPolicyUrl();

  return (
    <Screen
      title={t('settings.privacy')}
      onBack={() => navigation.goBack()}
      footer={
        policyUrl !== null && (
          <Button
            variant="secondary"
            label={t('settings.policy')}
            accessibilityLabel={t('settings.policyLabel')}
            onPress={() =>
              Linking.openURL(policyUrl).catch((error) =>
                showError(t('settings.policyNotOpened'), error),
              )
            }
          />
        )
      }
    >
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`settings.statement.${topic}.title`)}>
          <PixelText>{t(`settings.statement.${topic}.text`)}</PixelText>
        </Card>
      ))}
    </Screen>
  );
}
