import {colors} from '.';
import {occasionThemes} from './occasions';

function createPalette(label, [primary, secondary], dark, light) {
  return {label, primary, secondary, dark, light};
}

/** The cover maker's colours. A palette whose key is an occasion id is that occasion's default. */
export const coverPalettes = {
  birthday: createPalette(
    'Tangerine',
    occasionThemes.birthday.gradient,
    '#2E1108',
    '#FFF1DC',
  ),
  anniversary: createPalette(
    'Rose',
    occasionThemes.anniversary.gradient,
    '#2D0A1A',
    '#FFECE8',
  ),
  free_idea: createPalette(
    'Violet',
    occasionThemes.free_idea.gradient,
    '#1B0D38',
    '#F8ECFA',
  ),
  graduation: createPalette(
    'Cobalt',
    occasionThemes.graduation.gradient,
    '#0A1238',
    '#ECF4FA',
  ),
  just_because: createPalette(
    'Jade',
    occasionThemes.just_because.gradient,
    '#07241F',
    '#F0F6E4',
  ),
  gold: createPalette('Gold', ['#C27A0A', '#F5C84C'], '#211806', '#FCF4DA'),
  cherry: createPalette('Cherry', ['#D3241C', '#F59A5B'], '#1C0E0E', '#FAEEDD'),
  memorial: createPalette(
    'Dusk',
    occasionThemes.memorial.gradient,
    '#14162A',
    '#F1EEF4',
  ),
};

export const artworkColors = {
  ink: colors.heading,
  vinyl: '#141414',
  // Darkens the lower part of a gradient, so that light text on it stays legible.
  shade: [colors.transparent, 'rgba(0, 0, 0, 0.08)', 'rgba(0, 0, 0, 0.5)'],
  tileShade: [colors.transparent, 'rgba(0, 0, 0, 0.2)', 'rgba(0, 0, 0, 0.6)'],
};
