import type { ReactElement, ReactNode } from 'react';
import PixelSwitch from './PixelSwitch';
import SettingsRow from './SettingsRow';

interface SwitchRowProps {
  label: string;
  subtitle: string;
  /** The default is label. */
  accessibilityLabel?: string;
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  children?: ReactNode;
}

export default function SwitchRow({
  label,
  subtitle,
  accessibilityLabel = label,
  children,
  ...switchProps
}: SwitchRowProps): ReactElement {
  const control = <PixelSwitch accessibilityLabel={accessibilityLabel} {...switchProps} />;
  return (
    <SettingsRow label={label} subtitle={subtitle} control={control}>
      {children}
    </SettingsRow>
  );
}
