import Share from 'react-native-share';

/** @type {import('./types').ShareService} */
export const share = {
  async shareText({ title, message }) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, base64 }) {
    await Share.open({
      // With `url` and `filename`, Android appends a second extension to the name.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [fileName],
      type: mimeType,
      // The library's FileProvider does not expose the external cache, which is its default.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
