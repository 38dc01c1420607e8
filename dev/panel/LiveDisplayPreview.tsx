import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PixelText from '../../src/components/common/PixelText';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useLiveRunStore, useProfileStore } from '../../src/hooks/useStores';
import { createContent } from '../../src/recorder/liveDisplay/createContent';
import { TrailPainter } from '../../src/recorder/liveDisplay/TrailPainter';
import { isRunActive } from '../../src/recorder/RunRecorder';
import { SPACING } from '../../src/theme/spacing';
import { LIVE_STYLES } from '../../src/types/profile';
import type { FakeSpeech } from '../fakes/FakeSpeech';
import LiveDisplayCard from './LiveDisplayCard';

const VISIBLE_CUE_COUNT = 3;

interface LiveDisplayPreviewProps {
  speech: FakeSpeech;
}

/** The run in progress in each lock-screen style, and the latest voice cues. */
export default function LiveDisplayPreview({ speech }: LiveDisplayPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const run = useLiveRunStore((state) => state.run);
  const profile = useProfileStore((state) => state.profile);
  return (
    <View style={styles.list}>
      {run && isRunActive(run) ? (
        LIVE_STYLES.map((liveStyle) => (
          <Fragment key={liveStyle}>
            <PixelText variant="label">
              {t(`liveDisplay.settings.styles.${liveStyle}.label`)}
            </PixelText>
            <LiveDisplayCard
              content={createContent(
                run,
                { ...profile, liveStyle },
                clock.now(),
                new TrailPainter(),
              )}
            />
          </Fragment>
        ))
      ) : (
        <PixelText variant="label">START A RUN TO SEE THE LOCK SCREEN</PixelText>
      )}
      {speech.spokenTexts.slice(-VISIBLE_CUE_COUNT).map((text, index) => (
        <PixelText key={index} variant="label" color="muted">
          VOICE: {text}
        </PixelText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
