const ROUTES = {
  // Tabs. Each name is also the tab's title.
  create: 'Create',
  library: 'Library',
  credits: 'Credits',
  account: 'Account',

  // The stack that contains the tabs.
  tabs: 'Tabs',
  story: 'Story',
  sound: 'Sound',
  cover: 'Cover',
  review: 'Review',
  lyricsPreview: 'LyricsPreview',
  getCredits: 'GetCredits', // Credits as a pushed screen, which returns after a purchase.
  song: 'Song', // Params: {songId, versionNumber?}
  editSong: 'EditSong', // Params: {songId}
};

export default ROUTES;
