export const selectedOfferGradient = ['#DDB48A', '#FFD5A9', '#DDB48A'];
