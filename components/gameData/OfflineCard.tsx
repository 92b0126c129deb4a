import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  layout,
  RoundButton,
  Row,
  useConfirm,
  useTheme,
  Well,
} from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOffline } from '@/hooks/useOffline';
import { formatBytes } from '@/lib/format';

import { describeStock } from './describeStock';
import { ProgressLine } from './ProgressLine';

const FAILURES = { downloading: 'The download stopped.', removing: 'Not all could be removed.' };

export function OfflineCard() {
  const { colours } = useTheme();
  const { offlineBytes } = useCatalog().manifest;
  const { stock, doing, failure, download, cancel, remove } = useOffline();
  const confirm = useConfirm();

  const { title, detail, action } = describeStock(stock, offlineBytes);
  const downloading = doing === 'downloading';
  const used = formatBytes(stock.bytes);

  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove the map and pictures?',
      message: `This frees ${used}. They download again as you view them, and your progress is not touched.`,
      action: 'Remove',
      glyph: 'cloud-off-outline',
    });
    if (agreed) remove();
  }

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Row
          leading={
            action ? (
              <Well glyph="cloud-download" />
            ) : (
              <Well glyph="cloud-check" colour={colours.done} />
            )
          }
          title={title}
          detail={detail}
          lines={5}
          style={layout.fill}
        />
        {stock.bytes > 0 && !downloading && (
          <RoundButton
            kind="raised"
            icon="trash-outline"
            label="Remove offline data"
            disabled={doing === 'removing'}
            onPress={askToRemove}
          />
        )}
      </View>
      {action && (
        <Button
          compact
          kind={downloading ? 'outlined' : 'tinted'}
          icon={downloading ? 'close' : 'download-outline'}
          label={downloading ? 'Cancel download' : action}
          disabled={doing === 'removing'}
          onPress={downloading ? cancel : download}
        />
      )}
      {(downloading || stock.download === 'begun') && (
        <ProgressLine
          label={downloading ? 'Downloading' : 'Paused'}
          figure={offlineBytes ? `${used} of ${formatBytes(offlineBytes)}` : used}
          done={offlineBytes ? stock.bytes / offlineBytes : stock.kept / stock.total}
        />
      )}
      {failure && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={FAILURES[failure.doing]}
          detail={failure.cause}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md, paddingTop: space.md } });
