import Share from 'react-native-share';

export function createShareAdapter({ files }) {
  return {
    /** Android shares only files inside `files.cacheDirectory`. */
    async shareFile({ path, mimeType }) {
      const url = files.getUri(path);
      await Share.open({ url, type: mimeType, failOnCancel: false });
    },

    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
