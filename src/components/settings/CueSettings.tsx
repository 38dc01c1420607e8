import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useUnits } from '../../hooks/useProfile';
import { CUE_INTERVALS } from '../../types/profile';
import { getDistanceUnitLabel } from '../../utils/format';
import SegmentedControl from '../common/SegmentedControl';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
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

function CueIntervalRow(): ReactElement {
  const { t } = useTranslation();
  const unit = getDistanceUnitLabel(useUnits());
  const [cueInterval, setCueInterval] = useSetting('cueInterval');
  const label = t('cues.settings.interval.label');
  return (
    <SettingsRow label={label} subtitle={t('cues.settings.interval.description')}>
      <SegmentedControl
        accessibilityLabel={label}
        columnCount={3}
        options={CUE_INTERVALS.map((value) => ({
          value,
          label: t(`cues.settings.interval.${value}`, { unit }),
        }))}
        value={cueInterval}
        onValueChange={setCueInterval}
      />
    </SettingsRow>
  );
}

export default function CueSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('cues.settings.title')}>
      <CueSwitchRow setting="voiceCues" />
      <CueSwitchRow setting="haptics" />
      <CueIntervalRow />
    </SettingsGroup>
  );
}
