import { PairedDevices } from '../../../test/fakes/PairedDevices';
import { testMirroredRuns } from '../../../test/support/testMirroredRuns';

testMirroredRuns(() => new PairedDevices().launchApps());
