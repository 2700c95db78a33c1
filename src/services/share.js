import Share from 'react-native-share';

/** Opens the system's share sheet. Dismissing it is not an error. */
export default function createShare() {
  return {
    // One text, because some targets drop `message` when `url` is passed separately.
    shareLink: ({title, message, url}) =>
      Share.open({
        subject: title,
        message: `${message}\n${url}`,
        failOnCancel: false,
      }),
    shareAudioFile: ({title, uri}) =>
      Share.open({
        subject: title,
        url: uri,
        type: 'audio/mp4',
        failOnCancel: false,
      }),
  };
}
