import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import SettingsGroup from '../../src/components/common/SettingsGroup';
import type { LocationPermissions } from '../../src/services/location/LocationSource';
import type { FakeLocationSource } from '../fakes/FakeLocationSource';
import type { RunSimulator } from '../simulator/RunSimulator';
import ChoiceRow from './ChoiceRow';

const COURSES = [
  ['PARK', 'park'],
  ['LAKE', 'lake'],
  ['RIVER', 'river'],
  ['TRACK', 'track'],
  ['MIX', 'mix'],
] as const;
const PACES = [
  ['6:30', 390],
  ['5:30', 330],
  ['5:00', 300],
  ['4:30', 270],
  ['4:00', 240],
] as const;
const CLOCK_SPEEDS = [
  ['STOP', 0],
  ['1X', 1],
  ['20X', 20],
  ['100X', 100],
] as const;
const MOVEMENTS = [
  ['RUN', 'running'],
  ['STAND', 'standing'],
  ['OFF COURSE', 'offCourse'],
  ['BACKWARDS', 'backwards'],
] as const;
const SIGNALS = [
  ['GOOD', 'good'],
  ['WEAK', 'weak'],
  ['LOST', 'lost'],
] as const;
const PERMISSIONS: [string, LocationPermissions][] = [
  ['ALWAYS', { foreground: 'granted', isBackgroundGranted: true }],
  ['WHILE USING', { foreground: 'granted', isBackgroundGranted: false }],
  ['APPROXIMATE', { foreground: 'approximate', isBackgroundGranted: false }],
  ['DENIED', { foreground: 'denied', isBackgroundGranted: false }],
  ['SWITCHED OFF', { foreground: 'disabled', isBackgroundGranted: false }],
];

interface RunnerControlsProps {
  simulator: RunSimulator;
  location: FakeLocationSource;
}

export default function RunnerControls({ simulator, location }: RunnerControlsProps): ReactElement {
  const settings = useStore(simulator.settingsStore);
  const { setState } = simulator.settingsStore;
  const [permissions, setPermissions] = useState(PERMISSIONS[0][1]);

  function changePermissions(newPermissions: LocationPermissions): void {
    location.setPermissions(newPermissions);
    setPermissions(newPermissions);
  }

  return (
    <SettingsGroup title="SIMULATOR">
      <ChoiceRow
        label="COURSE"
        options={COURSES}
        value={settings.courseId}
        onValueChange={(courseId) => setState({ courseId })}
      />
      <ChoiceRow
        label="PACE PER KM"
        options={PACES}
        value={settings.paceSPerKm}
        onValueChange={(paceSPerKm) => setState({ paceSPerKm })}
      />
      <ChoiceRow
        label="CLOCK"
        options={CLOCK_SPEEDS}
        value={settings.clockSpeed}
        onValueChange={(clockSpeed) => setState({ clockSpeed })}
      />
      <ChoiceRow
        label="RUNNER"
        options={MOVEMENTS}
        columnCount={2}
        value={settings.movement}
        onValueChange={(movement) => setState({ movement })}
      />
      <ChoiceRow
        label="GPS"
        options={SIGNALS}
        value={settings.signal}
        onValueChange={(signal) => setState({ signal })}
      />
      <ChoiceRow
        label="LOCATION ACCESS"
        options={PERMISSIONS}
        columnCount={2}
        value={permissions}
        onValueChange={changePermissions}
      />
    </SettingsGroup>
  );
}
