import {useDeferredValue} from 'react';
import {ScrollView, View} from 'react-native';
import useDebouncedValue from '../../../../hooks/useDebouncedValue';
import {maxFontScales} from '../../../../theme';
import {coverPalettes} from '../../../../theme/covers';
import Gradient from '../../../common/Gradient';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import SelectionMark from '../../create/SelectionMark';
import CoverArtwork from '../CoverArtwork';
import {coverTemplates} from '../templates';
import styles, {THUMBNAIL_SIZE} from './style';

const TITLE_DEBOUNCE_DELAY_MS = 500;

function OptionStrip({label, style, children}) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

function TemplateOption({isSelected, onPress, ...artworkProps}) {
  const {label} = coverTemplates[artworkProps.templateId];
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={styles.template}
      onPress={onPress}>
      <View style={styles.thumbnail}>
        <CoverArtwork {...artworkProps} size={THUMBNAIL_SIZE} />
        {isSelected && <SelectionMark />}
      </View>
      <Text
        variant="footnote"
        color={isSelected ? 'accentPale' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScales.bar}>
        {label}
      </Text>
    </Touchable>
  );
}

function PaletteOption({palette, isSelected, onPress}) {
  return (
    <Touchable
      role="radio"
      label={palette.label}
      aria-checked={isSelected}
      style={[styles.swatchRing, isSelected && styles.selectedRing]}
      onPress={onPress}>
      <View style={styles.swatch}>
        <Gradient
          colors={[palette.primary, palette.secondary]}
          locations={[0.3, 1]}
        />
      </View>
    </Touchable>
  );
}

/** Picks the template and colour of `design`, a cover of type "design". */
export default function CoverMaker({design, occasionId, title, onChange}) {
  // The thumbnails redraw later than the large preview, so that they never delay it.
  const thumbnailTitle = useDebouncedValue(title, TITLE_DEBOUNCE_DELAY_MS);
  const thumbnailPaletteId = useDeferredValue(design.paletteId);
  return (
    <View style={styles.maker}>
      <OptionStrip label="Template" style={styles.templates}>
        {Object.keys(coverTemplates).map(templateId => (
          <TemplateOption
            key={templateId}
            occasionId={occasionId}
            templateId={templateId}
            paletteId={thumbnailPaletteId}
            title={thumbnailTitle}
            isSelected={templateId === design.templateId}
            onPress={() => onChange({...design, templateId})}
          />
        ))}
      </OptionStrip>
      <OptionStrip label="Colour">
        {Object.entries(coverPalettes).map(([paletteId, palette]) => (
          <PaletteOption
            key={paletteId}
            palette={palette}
            isSelected={paletteId === design.paletteId}
            onPress={() => onChange({...design, paletteId})}
          />
        ))}
      </OptionStrip>
    </View>
  );
}
