import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceGrid } from './ChoiceGrid';
import { Icon } from '../../components/Icon';
import { COLOR_THEMES, type ColorTheme } from '../../domain/settings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { radius, useTheme } from '../../theme';
import { getColors } from '../../theme/palettes';

const SWATCH_SIZE = 46;

/** Six swatches and their names fit in one row from this window width, at normal text size. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface ThemePickerProps {
  selectedTheme: ColorTheme;
  onSelect: (colorTheme: ColorTheme) => void;
}

export function ThemePicker({ selectedTheme, onSelect }: ThemePickerProps): ReactElement {
  const { t } = useLocalizer();
  const { colorScheme, colorTheme: appliedTheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();

  function renderSwatch(colorTheme: ColorTheme): ReactElement {
    const { brand, onBrand } = getColors({ colorTheme, trueBlack: false }, colorScheme);
    return (
      <View style={[styles.swatch, { backgroundColor: brand }]}>
        {colorTheme === appliedTheme && <Icon name="checkmark-sharp" color={onBrand} />}
      </View>
    );
  }

  return (
    <ChoiceGrid
      label={t('appearance.color')}
      names={COLOR_THEMES}
      selectedName={selectedTheme}
      columnCount={width / fontScale >= MIN_SINGLE_ROW_WIDTH ? 6 : 3}
      artRadius={radius.pill}
      renderArt={renderSwatch}
      getAccessibilityLabel={(name) => t('appearance.themeLabel', { name })}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
