import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsGroup from '../common/SettingsGroup';
import CadenceRow from './CadenceRow';
import StrapRow from './StrapRow';
import StrapScanResults from './StrapScanResults';

export default function SensorSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('sensors.title')}>
      <CadenceRow />
      <StrapRow />
      <StrapScanResults />
    </SettingsGroup>
  );
}
