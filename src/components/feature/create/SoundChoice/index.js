import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {View} from 'react-native';
import {sizes} from '../../../../theme';
import ChipGroup from '../../../common/ChipGroup';
import IconButton from '../../../common/IconButton';
import Sheet from '../../../common/Sheet';
import Text from '../../../common/Text';
import OptionList from '../OptionList';
import styles from './style';

/** One sound setting: its `Picker`, and a sheet that explains each option. */
export default function SoundChoice({
  Picker = ChipGroup,
  onChange,
  ...choiceProps
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {label} = choiceProps;

  function selectFromSheet(optionId) {
    setIsSheetOpen(false);
    onChange(optionId);
  }

  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong">
          {label}
        </Text>
        <IconButton
          Icon={Info}
          label={`About ${label.toLowerCase()}`}
          color="textSecondary"
          size={sizes.icon}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <Picker {...choiceProps} onChange={onChange} />
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <OptionList {...choiceProps} onChange={selectFromSheet} />
      </Sheet>
    </View>
  );
}
