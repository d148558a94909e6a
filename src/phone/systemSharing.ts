import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing } from '../platform/Sharing';

export const systemSharing: Sharing = {
  async shareFile({ name, mimeType, text }) {
    await removeSharedFiles();
    const path = `${sharedFolder()}/${name}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
  removeSharedFiles,
};

/** A file outlasts its share sheet, because on Android the receiving app reads it only later. */
export async function removeSharedFiles(): Promise<void> {
  if (await BlobUtil.fs.exists(sharedFolder())) await BlobUtil.fs.unlink(sharedFolder());
}

/** The cache is in no backup, and it is the only private folder that Android lets us share from. */
function sharedFolder(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/shared`;
}
