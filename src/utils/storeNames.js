const STORE_NAMES = {apple: 'the App Store', google: 'Google Play'};

export default STORE_NAMES;
