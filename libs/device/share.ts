import Share from 'react-native-share';
import type { ShareSheet } from '../common/services/files';
import { uriOfPath } from './fileUri';

export const share: ShareSheet = {
  async shareFile(path, type) {
    const url = uriOfPath(path);
    return (await Share.open({ url, type, failOnCancel: false })).success;
  },
};
