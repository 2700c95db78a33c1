import {memo} from 'react';
import {coverPalettes} from '../../../../theme/covers';
import {occasionThemes} from '../../../../theme/occasions';
import Sleeve from '../Sleeve';
import {coverTemplates, DEFAULT_TEMPLATE_ID} from '../templates';

/** A drawn cover. With no `templateId` and `paletteId`, it is the occasion's default artwork. */
function CoverArtwork({
  occasionId,
  templateId = DEFAULT_TEMPLATE_ID,
  paletteId = occasionId,
  title = '',
  size,
}) {
  const {Template} = coverTemplates[templateId];
  return (
    <Sleeve size={size}>
      <Template
        palette={coverPalettes[paletteId]}
        title={title}
        Icon={occasionThemes[occasionId].Icon}
      />
    </Sleeve>
  );
}

export default memo(CoverArtwork);
