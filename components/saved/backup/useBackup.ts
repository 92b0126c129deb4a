import { useState } from 'react';

import { useToast } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { isDiskFull } from '@/lib/errors';
import { handover } from '@/platform/handover';
import type { Backup } from '@/store/backup/format';
import { readBackup } from '@/store/backup/read';
import { restoreBackup, type RestoreWay } from '@/store/backup/restore';
import { writeBackup } from '@/store/backup/write';
import type { Undo } from '@/store/edit';
import { selectHealth, type Trouble } from '@/store/health';

type Step = 'export' | 'choose' | RestoreWay;

const NO_ROOM = 'There is not enough room for it on this device.';

const WHY_NOT_SAVED: Partial<Record<Trouble, string>> = {
  storageFull: NO_ROOM,
  newerFormat: 'This device holds progress from a newer Wildmark. Update the app first.',
};

interface Problem {
  title: string;
  detail: string;
  fileName?: string;
}

const NOT_IMPORTED = 'Nothing was imported';

/** Lets a spinner appear before work that holds the thread. */
const painted = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The steps of exporting and importing, and how the last one went. */
export function useBackup() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { game } = useCatalog();
  const { trouble } = useAppSelector(selectHealth);
  const [busy, setBusy] = useState<Step>();
  // A sheet keeps what it shows while it slides away.
  const [sheet, setSheet] = useState<{ open: boolean; backup?: Backup; problem?: Problem }>({
    open: false,
  });
  const [lastImport, setLastImport] = useState<{ undo: Undo }>();

  const showProblem = (problem: Problem) => setSheet({ open: true, problem });
  const closeSheet = () => setSheet((shown) => ({ ...shown, open: false }));

  function run(step: Step, work: () => Promise<void>) {
    setBusy(step);
    return painted()
      .then(work)
      .finally(() => setBusy(undefined));
  }

  const exportFile = () =>
    run('export', async () => {
      const { name, text } = await dispatch(writeBackup(game.name));
      if (trouble === 'notLoaded' || trouble === 'newerFormat') {
        showProblem({
          title: 'This backup is not complete',
          detail: 'It holds only the progress that could be read. Keep your older backups.',
        });
      }
      await handover.shareJson(name, text);
    }).catch((error: unknown) =>
      showProblem({
        title: "Couldn't export the backup",
        detail: isDiskFull(error) ? NO_ROOM : 'Try again in a moment.',
      }),
    );

  const chooseFile = () =>
    handover
      .pick((file) =>
        run('choose', async () => {
          const { backup, refusal } = await readBackup(file);
          if (backup) setSheet({ open: true, backup });
          else showProblem({ title: NOT_IMPORTED, detail: refusal, fileName: file.name });
        }),
      )
      .catch(() => showProblem({ title: NOT_IMPORTED, detail: 'The file could not be opened.' }));

  const restore = (backup: Backup, way: RestoreWay) =>
    run(way, async () => {
      const outcome = await dispatch(restoreBackup(backup, way));
      if (!outcome.undo) {
        const why = outcome.trouble && WHY_NOT_SAVED[outcome.trouble];
        return showProblem({
          title: NOT_IMPORTED,
          detail: why ?? 'It could not be saved on this device.',
        });
      }
      const undo = () => {
        outcome.undo?.();
        setLastImport(undefined);
        toast({ message: 'Import undone' });
      };
      closeSheet();
      setLastImport({ undo });
      toast({ message: 'Backup imported', undo });
    });

  return { busy, sheet, lastImport, exportFile, chooseFile, closeSheet, restore };
}
