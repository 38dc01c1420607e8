import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import SettingsGroup from '../../src/components/common/SettingsGroup';
import SettingsRow from '../../src/components/common/SettingsRow';
import { useLibraryStore, useSyncStore } from '../../src/hooks/useStores';
import { hasWatchApp } from '../../src/services/watchLink/WatchLink';
import type { RunStatus } from '../../src/types/liveRun';
import type { LoopbackWatchLink } from '../fakes/LoopbackWatchLink';
import type { SimulatedWatch } from '../watch/SimulatedWatch';
import ChoiceRow from './ChoiceRow';

const LINK_STATUSES = [
  ['NO WATCH', 'unpaired'],
  ['NO APP', 'notInstalled'],
  ['REACHABLE', 'reachable'],
  ['UNREACHABLE', 'unreachable'],
] as const;

interface WatchControlsProps {
  watch: SimulatedWatch;
  watchLink: LoopbackWatchLink;
}

/** Returns the watch's buttons by label. */
function listActions(
  watch: SimulatedWatch,
  runStatus: RunStatus | undefined,
  routeId: string | undefined,
): Record<string, () => void> {
  if (runStatus === undefined) {
    return {
      'START ON WATCH': () => watch.startRun(),
      ...(routeId && { 'RACE NEWEST ROUTE ON WATCH': () => watch.startRun(routeId) }),
    };
  }
  if (runStatus === 'finishing') {
    return {
      'RESUME ON WATCH': () => watch.pressCommand('resume'),
      'SAVE ON WATCH': () => watch.saveRun(),
      'DISCARD ON WATCH': () => watch.closeRun(),
    };
  }
  const command = runStatus === 'paused' ? 'resume' : 'pause';
  return {
    [`${command.toUpperCase()} ON WATCH`]: () => watch.pressCommand(command),
    'FINISH ON WATCH': () => watch.pressCommand('finish'),
  };
}

export default function WatchControls({ watch, watchLink }: WatchControlsProps): ReactElement {
  const linkStatus = useSyncStore((state) => state.status);
  const runStatus = useStore(watch.runStore, (state) => state.run?.metrics.status);
  const routeId = useLibraryStore((state) => state.routes.at(0)?.id);

  return (
    <SettingsGroup title="SIMULATED WATCH">
      <ChoiceRow
        label="WATCH LINK"
        options={LINK_STATUSES}
        columnCount={2}
        value={linkStatus}
        onValueChange={(status) => watchLink.setStatus(status)}
      />
      {hasWatchApp(linkStatus) &&
        Object.entries(listActions(watch, runStatus, routeId)).map(([label, action]) => (
          <SettingsRow key={label} label={label} onPress={action} />
        ))}
    </SettingsGroup>
  );
}
