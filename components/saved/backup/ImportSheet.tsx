import { View } from 'react-native';

import { Banner, Button, layout, Row, Sheet, Text, useTheme, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppSelector } from '@/hooks/useStore';
import { countOf, formatDate } from '@/lib/format';
import { NAMED_HUES } from '@/lib/palette';
import type { Backup, PlaythroughBackup } from '@/store/backup/format';
import { type RestoreWay, selectHasProgress } from '@/store/backup/restore';
import type { Holdings } from '@/store/playthroughs';
import { selectPlaythroughs } from '@/store/select';

import { describeHoldings } from '../holdings';

interface Props {
  open: boolean;
  backup: Backup;
  busy?: RestoreWay;
  onRestore: (way: RestoreWay) => void;
  onClose: () => void;
}

const holdingsOf = ({
  found,
  objectives,
  pins,
  markerNotes,
  plan,
}: PlaythroughBackup): Holdings => ({
  found: found.length,
  objectives: objectives.length,
  pins: pins.length,
  markerNotes: markerNotes.length,
  planItems: plan.items.length,
});

/** What a backup holds, and the choice of what to do with it. */
export function ImportSheet({ open, backup, busy, onRestore, onClose }: Props) {
  const { colours } = useTheme();
  const { game } = useCatalog();
  const hasProgress = useAppSelector(selectHasProgress);
  const choice = (way: RestoreWay) => ({
    busy: busy === way,
    disabled: busy !== undefined,
    onPress: () => onRestore(way),
    style: layout.fill,
  });
  const choices = hasProgress ? (
    <>
      <Text variant="caption" tone="muted">
        <Text variant="figure">Merge</Text> adds what this device lacks.{' '}
        <Text variant="figure">Replace</Text> keeps only what is in the backup. You can undo either.
      </Text>
      <View style={layout.row}>
        <Button kind="outlined" tone="danger" label="Replace" {...choice('replace')} />
        <Button label="Merge" {...choice('merge')} />
      </View>
    </>
  ) : (
    <View style={layout.row}>
      <Button label="Import" {...choice('replace')} />
    </View>
  );
  return (
    <Sheet
      open={open}
      eyebrow={`Exported ${formatDate(backup.exportedAt)}`}
      title="Import this backup?"
      footer={choices}
      onClose={onClose}
    >
      {Boolean(backup.game && game.name) && backup.game !== game.name && (
        <Banner
          icon="warning"
          tone="warning"
          message={`This backup is for ${backup.game}.`}
          detail={`What does not exist in ${game.name} is kept, but not shown.`}
        />
      )}
      <View>
        {backup.playthroughs.map((playthrough) => (
          <PlaythroughRow key={playthrough.id} playthrough={playthrough} />
        ))}
        <Row
          leading={<Well glyph="star" colour={colours.star} />}
          title={countOf(backup.favourites.length, 'favourite')}
          detail="With recipe choices and settings"
        />
      </View>
    </Sheet>
  );
}

function PlaythroughRow({ playthrough }: { playthrough: PlaythroughBackup }) {
  const hasProgress = useAppSelector(selectHasProgress);
  const own = useAppSelector(selectPlaythroughs).find(({ id }) => id === playthrough.id);
  return (
    <Row
      leading={<Well glyph="cards" colour={NAMED_HUES.Violet} />}
      title={playthrough.name}
      detail={describeHoldings(holdingsOf(playthrough))}
      lines={3}
    >
      {hasProgress && own && own.name !== playthrough.name && (
        <Text variant="caption" tone="accent">{`Would merge into “${own.name}”`}</Text>
      )}
    </Row>
  );
}
