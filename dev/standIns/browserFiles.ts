import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { FileBacking, FileNode } from './files';
import type { SharedFile } from './share';

const blobAddress = (bytes: Uint8Array, type?: string) =>
  URL.createObjectURL(new Blob([bytes.slice()], { type }));

/** Keeps the stand-in disk in IndexedDB. */
export async function openFileBacking(): Promise<FileBacking> {
  const table = createStore('daymoon-files', 'files');
  const addresses = new WeakMap<Uint8Array, string>();
  return {
    saved: await entries<string, FileNode>(table),
    save: nodes => setMany(nodes, table),
    forget: paths => delMany(paths, table),
    addressOf(bytes) {
      const address = addresses.get(bytes) ?? blobAddress(bytes);
      addresses.set(bytes, address);
      return address;
    },
  };
}

/** Opens the browser's file chooser. Null when cancelled. */
export const chooseFile = (accept = '') =>
  new Promise<File | null>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export function download({ name, mimeType, bytes }: SharedFile) {
  const link = document.createElement('a');
  link.href = blobAddress(bytes, mimeType);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
