import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';

interface StartControlsProps {
  /** True when no run can start, whatever the signal. */
  isBlocked: boolean;
  hasGoodSignal: boolean;
  onStart: () => Promise<void>;
}

export default function StartControls({
  isBlocked,
  hasGoodSignal,
  onStart,
}: StartControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isSignalIgnored, setIsSignalIgnored] = useState(false);
  const isAwaitingSignal = !hasGoodSignal && !isSignalIgnored;

  return (
    <>
      <Button
        size="large"
        icon="play"
        label={t('preRun.start')}
        accessibilityLabel={t('preRun.start')}
        disabled={isBlocked || isAwaitingSignal}
        onPress={onStart}
      />
      {!isBlocked && isAwaitingSignal && (
        <Button
          variant="secondary"
          label={t('preRun.startAnyway')}
          accessibilityLabel={t('preRun.startAnyway')}
          onPress={() => setIsSignalIgnored(true)}
        />
      )}
    </>
  );
}
