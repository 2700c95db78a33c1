const PROVIDER_NAMES = {apple: 'Apple', google: 'Google'};

export default PROVIDER_NAMES;
