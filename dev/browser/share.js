/** Shows what the recipient would get: a link opens in a new tab, and a file is saved. */
export default function createShare() {
  return {
    async shareLink({url}) {
      window.open(url, '_blank', 'noopener');
    },
    async shareAudioFile({uri}) {
      const [objectUrl, encodedFileName] = uri.split('#');
      const link = document.createElement('a');
      link.href = objectUrl;
      link.download = decodeURIComponent(encodedFileName);
      link.click();
    },
  };
}
