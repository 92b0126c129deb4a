import type { Trouble } from '@/store/health';

interface Notice {
  message: string;
  detail: string;
  canRetry?: boolean;
}

export const NOTICES: Record<Trouble | 'damaged', Notice> = {
  notSaved: {
    message: "Couldn't save your latest changes.",
    detail: 'Wildmark keeps trying while it is open. To be safe, export a backup from Saved.',
    canRetry: true,
  },
  storageFull: {
    message: "Couldn't save your latest changes.",
    detail: 'Storage is full. Free some space without closing Wildmark, and it will save them.',
    canRetry: true,
  },
  notLoaded: {
    message: "Couldn't read all of your saved progress.",
    detail: 'Nothing has been erased, and Wildmark keeps trying.',
    canRetry: true,
  },
  newerFormat: {
    message: 'Your progress was saved by a newer Wildmark.',
    detail: 'It is untouched. Update the app to see it. Until then, new changes are not saved.',
  },
  damaged: {
    message: "Some of your saved progress couldn't be read.",
    detail:
      'The rest is loaded, and the damaged part is kept aside. Merging a backup in Saved fills the gap.',
  },
};
