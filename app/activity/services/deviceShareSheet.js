import { Share } from 'react-native';

export const deviceShareSheet = {
  /** Android ignores Share's `url`, so the link goes in the message. */
  async shareLink({ title, text, url }) {
    await Share.share({ title, message: `${text}\n${url}` }, { subject: title });
  },
};
