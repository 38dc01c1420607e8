import type { ReactElement } from 'react';
import SettingsGroup from '../../src/components/common/SettingsGroup';
import SettingsRow from '../../src/components/common/SettingsRow';
import { useRuntime } from '../../src/hooks/useRuntime';
import type { Runtime } from '../../src/runtime/createRuntime';
import { loadExtremeHistory, loadSampleHistory } from '../sampleData/sampleHistory';

type Loader = (runtime: Runtime) => Promise<void>;

const LOADERS: Record<string, Loader> = {
  'LOAD 14 WEEKS': (runtime) => loadSampleHistory(runtime, 14, 3000),
  // Sparse fixes keep five years within the 5 MB that a browser stores.
  'LOAD 5 YEARS': (runtime) => loadSampleHistory(runtime, 260, 20_000),
  'LOAD 100 KM RUNS': loadExtremeHistory,
};

export default function SampleDataControls(): ReactElement {
  const runtime = useRuntime();
  const { showToast, showError } = runtime.toastStore.getState();

  async function loadData(loader: Loader): Promise<void> {
    try {
      await loader(runtime);
      showToast('SAMPLE DATA LOADED');
    } catch (error) {
      showError('SAMPLE DATA DID NOT FIT IN STORAGE', error);
    }
  }

  return (
    <SettingsGroup title="SAMPLE DATA">
      {Object.entries(LOADERS).map(([label, loader]) => (
        <SettingsRow key={label} label={label} onPress={() => loadData(loader)} />
      ))}
    </SettingsGroup>
  );
}
