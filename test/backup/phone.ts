import { strFromU8, strToU8 } from 'fflate';
import type { ImportMode } from '../../libs/core/backup/merge';
import { exportBackup } from '../../libs/redux/thunks/backupExport';
import { importBackup } from '../../libs/redux/thunks/backupImport';
import { openBackup } from '../../libs/redux/thunks/backupOpen';
import { photoDir, photoPath } from '../../libs/redux/thunks/photos';
import { createTestStore, type TestApp } from '../support/store';

/** A store with photos, whose bytes are given and read as text. */
export async function aPhone(
  app?: TestApp,
  photos: Record<string, string> = {},
) {
  const { store, services, settle } = await createTestStore(app);
  const { files } = services;
  for (const [name, text] of Object.entries(photos)) {
    await files.putBytes(photoPath(files, name), strToU8(text));
  }

  return {
    store,
    services,
    settle,
    async exportAll() {
      const result = await store.dispatch(exportBackup());
      await settle();
      return result;
    },
    async importFile(zip: Uint8Array, mode: ImportMode = 'replace') {
      services.documents.willPick('نسخة (1).zip', zip);
      const opened = await store.dispatch(openBackup());
      const result =
        opened.status === 'opened'
          ? await store.dispatch(importBackup(opened.backup, mode))
          : opened;
      await settle();
      return result;
    },
    /** All that an import may change, but for achievements. */
    contents() {
      const { events, categories, settings } = store.getState();
      const stored = files
        .paths(photoDir(files))
        .map(path => [path.split('/').pop(), strFromU8(files.getBytes(path))]);
      return {
        events,
        categories,
        settings,
        photos: Object.fromEntries(stored),
      };
    },
  };
}
