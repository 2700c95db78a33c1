import {View} from 'react-native';
import {colors, gradients, maxFontScales, sizes, spacing} from '../../../theme';
import Gradient from '../Gradient';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

function Tab({title, Icon, isSelected, onPress}) {
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}>
      <View style={styles.iconCircle}>
        {isSelected && <Gradient colors={gradients.accent} />}
        <View>
          <Icon
            color={isSelected ? colors.text : colors.textSecondary}
            size={sizes.icon}
          />
        </View>
      </View>
      <Text
        variant="footnote"
        color={isSelected ? 'accentPale' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScales.bar}>
        {title}
      </Text>
    </Touchable>
  );
}

export default function TabBar({state, descriptors, navigation, insets}) {
  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          title={route.name}
          Icon={descriptors[route.key].options.tabBarIcon}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}
