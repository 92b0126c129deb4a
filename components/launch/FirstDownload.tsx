import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeProgress } from '@/components/gameData/describeProgress';
import { ProgressLine } from '@/components/gameData/ProgressLine';
import { Banner, Button } from '@/components/ui';
import { useUpdates } from '@/hooks/useUpdates';

import { LaunchFrame } from './LaunchFrame';
import { Tip } from './Tip';

const FAILED = "Couldn't download game data. Check your connection.";

/** What stands in for the app while the device has no content. */
export function FirstDownload() {
  const { status, check } = useUpdates();
  const failed = status.phase === 'failed';
  useEffect(() => {
    if (failed) AccessibilityInfo.announceForAccessibility(FAILED);
  }, [failed]);

  return failed ? (
    <LaunchFrame>
      <Banner icon="cloud-offline" tone="danger" message={FAILED} detail={status.cause} />
      <Button icon="refresh" label="Retry" onPress={check} />
    </LaunchFrame>
  ) : (
    <LaunchFrame>
      <ProgressLine
        {...describeProgress(status.phase === 'working' ? status.progress : undefined)}
      />
      <Tip />
    </LaunchFrame>
  );
}
