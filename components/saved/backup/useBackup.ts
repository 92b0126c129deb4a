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

const notImported = (why: string) => ({ message: 'Nothing was imported.', detail: why });

/** Lets a spinner appear before work that holds the thread. */
const painted = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The steps of exporting and importing, and how the last one went. */
export function useBackup() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { game } = useCatalog();
  const { trouble } = useAppSelector(selectHealth);
  const [busy, setBusy] = useState<Step>();
  const [problem, setProblem] = useState<{ message: string; detail: string }>();
  const [chosen, setChosen] = useState<{ backup: Backup; previewing: boolean }>();
  const [lastImport, setLastImport] = useState<{ undo: Undo }>();

  function run(step: Step, work: () => Promise<void>) {
    setProblem(undefined);
    setBusy(step);
    return painted()
      .then(work)
      .finally(() => setBusy(undefined));
  }

  const exportFile = () =>
    run('export', async () => {
      const { name, text } = await dispatch(writeBackup(game.name));
      if (trouble === 'notLoaded' || trouble === 'newerFormat') {
        setProblem({
          message: 'This backup is not complete.',
          detail: 'It holds only the progress that could be read. Keep your older backups.',
        });
      }
      await handover.shareJson(name, text);
    }).catch((error: unknown) =>
      setProblem({
        message: "Couldn't export the backup.",
        detail: isDiskFull(error) ? NO_ROOM : 'Try again in a moment.',
      }),
    );

  const chooseFile = () =>
    handover
      .pick((file) =>
        run('choose', async () => {
          const { backup, refusal } = await readBackup(file);
          if (backup) setChosen({ backup, previewing: true });
          else setProblem(notImported(refusal));
        }),
      )
      .catch(() => setProblem(notImported('The file could not be opened.')));

  const closePreview = () => setChosen(chosen && { ...chosen, previewing: false });

  const restore = (backup: Backup, way: RestoreWay) =>
    run(way, async () => {
      const outcome = await dispatch(restoreBackup(backup, way));
      closePreview();
      if (!outcome.undo) {
        const why = outcome.trouble && WHY_NOT_SAVED[outcome.trouble];
        return setProblem(notImported(why ?? 'It could not be saved on this device.'));
      }
      const undo = () => {
        outcome.undo?.();
        setLastImport(undefined);
        toast({ message: 'Import undone' });
      };
      setLastImport({ undo });
      toast({ message: 'Backup imported', undo });
    });

  return { busy, problem, chosen, lastImport, exportFile, chooseFile, closePreview, restore };
}
