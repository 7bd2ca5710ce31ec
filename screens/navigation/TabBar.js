import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../src/ui/AppText';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import { useTheme } from '../../src/ui/theme';

const ICONS = {
  Home: 'home',
  Learn: 'school',
  Dictionary: 'book',
  League: 'trophy',
  Profile: 'person',
};

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <FlatPressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: colors[isSelected ? 'primaryContainer' : 'surface'] },
              ]}
            >
              <Icon
                name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                color={color}
              />
            </View>
            <AppText
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </FlatPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 2 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  label: { fontSize: 12 },
});

export default TabBar;
