import { useEffect, useState, type ReactElement } from 'react';
import FinishView from '../../components/finish/FinishView';
import { useFinishStore, useLiveRunStore } from '../../hooks/useStores';
import { isRunActive } from '../../recorder/RunRecorder';
import type { RootScreenProps } from '../../types/navigation';
import { createStackOverHome } from './stackOverHome';

export default function FinishScreen({
  navigation,
}: RootScreenProps<'Finish'>): ReactElement | null {
  const finishedRun = useFinishStore((state) => state.finishedRun);
  const savedRunId = useFinishStore((state) => state.savedRunId);
  const isResumed = useLiveRunStore((state) => isRunActive(state.run));
  // Outlives finishedRun, so that the screen does not go blank while it closes.
  const [run, setRun] = useState(finishedRun);
  if (finishedRun && finishedRun !== run) setRun(finishedRun);

  // Follows the stores and not the buttons: a failed save is retried, and the watch can resume.
  useEffect(() => {
    if (finishedRun) return;
    if (isResumed) {
      navigation.replace('LiveRun');
    } else if (savedRunId === null) {
      navigation.popToTop();
    } else {
      navigation.reset(createStackOverHome({ name: 'RunDetail', params: { runId: savedRunId } }));
    }
  }, [finishedRun, isResumed, savedRunId, navigation]);

  return run && <FinishView run={run} />;
}
