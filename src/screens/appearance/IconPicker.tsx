import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceGrid } from './ChoiceGrid';
import { AppMark } from '../../components/AppMark';
import { Text } from '../../components/Text';
import { APP_ICON_NAMES, type AppIconName } from '../../domain/appearance';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { createStyles, spacing } from '../../theme';
import { MARK } from '../../theme/mark';

const ICON_SIZE = 60;
const ICON_RADIUS = (ICON_SIZE * MARK.cornerRadius) / MARK.size;

interface IconPickerProps {
  selectedName: AppIconName | null;
  onSelect: (name: AppIconName) => void;
}

export function IconPicker({ selectedName, onSelect }: IconPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { appIcon } = useServices();
  return (
    <>
      <ChoiceGrid
        label={t('appearance.icon')}
        names={APP_ICON_NAMES}
        selectedName={selectedName}
        columnCount={4}
        artRadius={ICON_RADIUS}
        renderArt={(name) => (
          <View style={styles.icon}>
            <AppMark name={name} size={ICON_SIZE} />
          </View>
        )}
        getAccessibilityLabel={(name) => t('appearance.iconLabel', { name })}
        onSelect={onSelect}
      />
      {appIcon.mayCloseApp && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('appearance.iconMayCloseApp')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // Outlines Paper on a light canvas and Night on a dark one.
  icon: { borderRadius: ICON_RADIUS, boxShadow: `0 0 0 1px ${colors.separator}` },
  note: { marginTop: spacing.lg },
}));
