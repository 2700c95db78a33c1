import Bauhaus from './Bauhaus';
import Bebop from './Bebop';
import Grooves from './Grooves';
import Moonlight from './Moonlight';
import Poster from './Poster';
import Seventies from './Seventies';
import Single from './Single';
import Sunset from './Sunset';
import Vinyl from './Vinyl';
import Waves from './Waves';

export const DEFAULT_TEMPLATE_ID = 'grooves';

/** In display order. Each `Template` takes `{palette, title, Icon}` and renders inside a Sleeve. */
export const coverTemplates = {
  vinyl: {label: 'Vinyl', Template: Vinyl},
  sunset: {label: 'Sunset', Template: Sunset},
  single: {label: 'Single', Template: Single},
  bebop: {label: 'Bebop', Template: Bebop},
  seventies: {label: 'Seventies', Template: Seventies},
  moonlight: {label: 'Moonlight', Template: Moonlight},
  bauhaus: {label: 'Bauhaus', Template: Bauhaus},
  waves: {label: 'Waves', Template: Waves},
  poster: {label: 'Poster', Template: Poster},
  grooves: {label: 'Grooves', Template: Grooves},
};
