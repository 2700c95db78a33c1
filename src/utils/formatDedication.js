/** Returns "For Maya" or "In memory of Maya", or undefined for a song without a recipient. */
export default function formatDedication({occasion, recipientName}) {
  if (!recipientName) {
    return undefined;
  }
  return `${occasion === 'memorial' ? 'In memory of' : 'For'} ${recipientName}`;
}
