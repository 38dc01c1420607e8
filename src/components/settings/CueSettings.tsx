import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import SettingsGroup from '../common/SettingsGroup';
import SwitchRow from '../common/SwitchRow';

interface CueSwitchRowProps {
  setting: 'voiceCues' | 'haptics';
}

function CueSwitchRow({ setting }: CueSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting(setting);
  const label = t(`cues.settings.${setting}.label`);
  return (
    <SwitchRow
      label={label}
      subtitle={t(`cues.settings.${setting}.description`)}
      value={isEnabled}
      onValueChange={setIsEnabled}
    />
  );
}

export default function CueSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('cues.settings.title')}>
      <CueSwitchRow setting="voiceCues" />
      <CueSwitchRow setting="haptics" />
    </SettingsGroup>
  );
}
