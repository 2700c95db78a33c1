import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {ScrollView, TextInput, View} from 'react-native';
import {DOWNLOADED_FILTER} from '../../../../hooks/useLibrarySongs';
import {colors, maxFontScales, sizes} from '../../../../theme';
import IconButton from '../../../common/IconButton';
import ChipGroup from '../../../common/ChipGroup';
import styles from './style';

// The limit of the search parameter of GET /songs.
const MAX_SEARCH_LENGTH = 200;
const FILTER_OPTIONS = [
  {id: undefined, label: 'All'},
  {id: 'ready', label: 'Ready'},
  {id: 'in_progress', label: 'In progress'},
  {id: 'failed', label: 'Failed'},
  {id: DOWNLOADED_FILTER, label: 'Downloaded'},
];

export default function LibraryFilters({
  search,
  filter,
  onSearchChange,
  onFilterChange,
}) {
  return (
    <View style={styles.filters}>
      <View style={styles.searchField}>
        <Search color={colors.textSecondary} size={sizes.icon} />
        <TextInput
          role="searchbox"
          aria-label="Search by title"
          placeholder="Search by title"
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accentLight}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxFontScales.body}
          maxLength={MAX_SEARCH_LENGTH}
          value={search}
          style={styles.input}
          onChangeText={onSearchChange}
        />
        {search !== '' && (
          <IconButton
            Icon={X}
            label="Clear search"
            color="textSecondary"
            size={sizes.icon}
            onPress={() => onSearchChange('')}
          />
        )}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}>
        <ChipGroup
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          style={styles.chips}
          onChange={onFilterChange}
        />
      </ScrollView>
    </View>
  );
}
