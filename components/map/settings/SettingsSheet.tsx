import capitalize from 'lodash/capitalize';

import { SectionTitle, Segments, Sheet } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { PIN_STYLES } from '@/lib/appearance';
import { changeSettings, selectSettings } from '@/store/settings';

import { PinPreview } from './PinPreview';
import { ResetFound } from './ResetFound';
import { SizeSlider } from './SizeSlider';

const STYLE_OPTIONS = PIN_STYLES.map((value) => ({ value, label: capitalize(value) }));

export function SettingsSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { markerScale, pinStyle } = useAppSelector(selectSettings);
  return (
    <Sheet open={open} onClose={onClose} title="Map Settings">
      <PinPreview pinStyle={pinStyle} scale={markerScale} />
      <SizeSlider
        value={markerScale}
        onChange={(scale) => dispatch(changeSettings({ markerScale: scale }))}
      />
      <SectionTitle title="Pin style" />
      <Segments
        label="Pin style"
        surface="raised"
        options={STYLE_OPTIONS}
        value={pinStyle}
        onChange={(style) => dispatch(changeSettings({ pinStyle: style }))}
      />
      <ResetFound onDone={onClose} />
    </Sheet>
  );
}
