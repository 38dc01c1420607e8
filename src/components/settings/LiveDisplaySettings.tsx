import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import { LIVE_STYLES } from '../../types/profile';
import SegmentedControl from '../common/SegmentedControl';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';

export default function LiveDisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const [liveStyle, setLiveStyle] = useSetting('liveStyle');
  const label = t('liveDisplay.settings.label');
  return (
    <SettingsGroup title={t('liveDisplay.settings.title')}>
      <SettingsRow
        label={label}
        subtitle={t(`liveDisplay.settings.styles.${liveStyle}.description`)}
      >
        <SegmentedControl
          accessibilityLabel={label}
          columnCount={2}
          options={LIVE_STYLES.map((value) => ({
            value,
            label: t(`liveDisplay.settings.styles.${value}.label`),
          }))}
          value={liveStyle}
          onValueChange={setLiveStyle}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
