import { Banner } from '@/components/ui';

import { LaunchFrame } from './LaunchFrame';

/** For a build that has nowhere to get content from, which no retry would mend. */
export function Unconfigured({ cause }: { cause: string }) {
  return (
    <LaunchFrame>
      <Banner icon="construct" tone="warning" message="Wildmark cannot start." detail={cause} />
    </LaunchFrame>
  );
}
