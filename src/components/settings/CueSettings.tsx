import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import PixelSwitch from '../common/PixelSwitch';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';

interface CueSwitchRowProps {
  setting: 'voiceCues' | 'haptics';
}

function CueSwitchRow({ setting }: CueSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting(setting);
  const label = t(`cues.settings.${setting}.label`);
  return (
    <SettingsRow
      label={label}
      subtitle={t(`cues.settings.${setting}.description`)}
      control={
        <PixelSwitch accessibilityLabel={label} value={isEnabled} onValueChange={setIsEnabled} />
      }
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
