import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunCommand } from '../../types/liveRun';
import Button, { type ButtonProps } from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import HoldButton from './HoldButton';

interface RunControlsProps extends Pick<ButtonProps, 'size'> {
  /** False during auto-pause, which PAUSE turns into a manual pause. */
  isManuallyPaused: boolean;
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  onCommand: (command: RunCommand) => unknown;
}

export default memo(function RunControls({
  size,
  isManuallyPaused,
  isLocked,
  onLockChange,
  onCommand,
}: RunControlsProps): ReactElement {
  const { t } = useTranslation();
  const pauseLabel = t(isManuallyPaused ? 'run.resume' : 'run.live.pause');

  if (isLocked) {
    return (
      <HoldButton
        size={size}
        icon="lock"
        label={t('run.live.unlock')}
        hint={t('run.live.holdToUnlock')}
        onComplete={() => onLockChange(false)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        size={size}
        label={pauseLabel}
        accessibilityLabel={pauseLabel}
        // Not awaited: a slow Draft flush after PAUSE must not make the button ignore RESUME.
        onPress={() => void onCommand(isManuallyPaused ? 'resume' : 'pause')}
      />
      <HoldButton
        size={size}
        label={t('run.live.finish')}
        hint={t('run.live.holdToFinish')}
        onComplete={() => onCommand('finish')}
      />
    </ButtonRow>
  );
});
