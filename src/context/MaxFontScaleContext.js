import {createContext} from 'react';
import {maxFontScales} from '../theme';

/** Caps the system text scale of every Text inside it. */
export const MaxFontScaleContext = createContext(maxFontScales.body);
