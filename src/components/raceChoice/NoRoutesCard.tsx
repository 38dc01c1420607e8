import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import Button from '../common/Button';
import Card from '../common/Card';
import PixelText from '../common/PixelText';

export default function NoRoutesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Card>
      <PixelText align="center">{t('routes.empty')}</PixelText>
      <Button
        label={t('run.modes.build')}
        accessibilityLabel={t('run.modes.build')}
        onPress={() => navigation.navigate('PreRun', { mode: 'build' })}
      />
      <PixelText variant="label" color="muted" align="center">
        {t('raceChoice.importHint')}
      </PixelText>
      <Button
        variant="secondary"
        label={t('raceChoice.import')}
        accessibilityLabel={t('raceChoice.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
