// `glow` and `ground` are the top and bottom of the backdrop, `highlight` marks sung words, and
// `button` is the play button's gradient.
export const playerPalettes = {
  birthday: {
    glow: '#5E2509',
    ground: '#200D08',
    highlight: '#FE954A',
    button: ['#FF6F02', '#FF7E85'],
  },
  graduation: {
    glow: '#172B6E',
    ground: '#0A1026',
    highlight: '#74C3F5',
    button: ['#5C8DF6', '#8FD6FA'],
  },
  anniversary: {
    glow: '#5E1231',
    ground: '#210912',
    highlight: '#FF8FA5',
    button: ['#F45C86', '#FFA9B4'],
  },
  memorial: {
    glow: '#2A2E4D',
    ground: '#11121E',
    highlight: '#BBB0F0',
    button: ['#9C98D6', '#D3CBF5'],
  },
  just_because: {
    glow: '#0A3D33',
    ground: '#071815',
    highlight: '#6FDB9D',
    button: ['#34B88F', '#93E6AE'],
  },
  free_idea: {
    glow: '#3B1A6E',
    ground: '#160B26',
    highlight: '#DF92EE',
    button: ['#AE74F5', '#EBA6F0'],
  },
};

// Translucent, so that each takes the tint of the backdrop.
export const playerColors = {
  track: 'rgba(255, 255, 255, 0.22)',
  outline: 'rgba(255, 255, 255, 0.1)',
  trackOnAccent: 'rgba(0, 0, 0, 0.16)',
  secondaryText: 'rgba(255, 255, 255, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};
