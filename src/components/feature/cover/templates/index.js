import Grooves from './Grooves';

export const DEFAULT_TEMPLATE_ID = 'grooves';

/** Each `Template` takes `{palette, title, Icon}` and renders inside a Sleeve. */
export const coverTemplates = {
  grooves: {label: 'Grooves', Template: Grooves},
};
