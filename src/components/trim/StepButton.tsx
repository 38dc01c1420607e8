import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ButtonFace from '../common/ButtonFace';
import PressableBase from '../common/PressableBase';

const WIDTH = 56;
const REPEAT_INTERVAL_MS = 60;

interface StepButtonProps {
  label: string;
  accessibilityLabel: string;
  onStep: () => void;
}

/** Steps once for a press, and repeatedly while it is held. */
export default function StepButton({
  label,
  accessibilityLabel,
  onStep,
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timerId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isHeld]);

  return (
    <PressableBase
      accessibilityLabel={accessibilityLabel}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      {({ pressed }) => <ButtonFace variant="secondary" label={label} pressed={pressed} />}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { width: WIDTH },
});
