// `glow` and `ground` are the top and bottom of the backdrop, and `highlight` marks sung words.
export const playerPalettes = {
  birthday: {glow: '#5E2509', ground: '#200D08', highlight: '#FE954A'},
  graduation: {glow: '#172B6E', ground: '#0A1026', highlight: '#74C3F5'},
  anniversary: {glow: '#5E1231', ground: '#210912', highlight: '#FF8FA5'},
  memorial: {glow: '#2A2E4D', ground: '#11121E', highlight: '#BBB0F0'},
  just_because: {glow: '#0A3D33', ground: '#071815', highlight: '#6FDB9D'},
  free_idea: {glow: '#3B1A6E', ground: '#160B26', highlight: '#DF92EE'},
};

// Translucent, so that each takes the tint of the backdrop.
export const playerColors = {
  track: 'rgba(255, 255, 255, 0.22)',
  outline: 'rgba(255, 255, 255, 0.1)',
  trackOnAccent: 'rgba(0, 0, 0, 0.16)',
  secondaryText: 'rgba(255, 255, 255, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};
