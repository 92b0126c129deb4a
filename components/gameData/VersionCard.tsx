import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Row, Well } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useUpdates } from '@/hooks/useUpdates';
import { formatDate } from '@/lib/format';

import { describeProgress } from './describeProgress';
import { isNews, outcomeOf } from './outcome';
import { ProgressLine } from './ProgressLine';

export function VersionCard() {
  const { version, publishedAt } = useCatalog().manifest;
  const { status, asked, check } = useUpdates();
  const outcome = (asked || isNews(status)) && outcomeOf(status, version);
  const working = status.phase === 'working';
  return (
    <Card style={styles.card}>
      <Row
        leading={<Well glyph="book-sync" />}
        title={`Content version ${version}`}
        detail={`Published ${formatDate(publishedAt)}`}
        lines={3}
      />
      <Button
        compact
        kind="tinted"
        icon="refresh"
        label="Check for content update"
        busy={working && asked}
        onPress={check}
      />
      {working && status.progress && <ProgressLine {...describeProgress(status.progress)} />}
      {outcome && <Banner {...outcome} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md, paddingTop: space.md } });
