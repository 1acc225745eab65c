import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../hooks/useLocalizer';
import { CONTENT_COLUMN, getTitleVariant, layout, LIMITED_FONT_SCALE, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ScreenFooter, ScrollBody } from './ScreenParts';
import { Text } from './Text';
import { useToastClearance } from '../hooks/useToastClearance';

interface StackScreenProps {
  title?: string;
  subtitle?: string;
  dismissal?: 'back' | 'close' | 'cancel';
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays above the home indicator, for the screen's main action. */
  footer?: ReactNode;
  /** `rows` scrolls `children` on the canvas. `cards` is for a `SectionCardList`, which scrolls itself. */
  variant?: 'rows' | 'cards';
  children: ReactNode;
}

function DismissButton({ dismissal }: Required<Pick<StackScreenProps, 'dismissal'>>): ReactElement {
  const navigation = useNavigation();
  const label = useLocalizer().t(`common.${dismissal}`);
  const dismissScreen = (): void => navigation.goBack();
  if (dismissal === 'cancel')
    return <Button variant="plain" label={label} onPress={dismissScreen} style={styles.cancel} />;
  return (
    <IconButton
      icon={dismissal === 'back' ? 'chevron-back' : 'close'}
      size={26}
      label={label}
      onPress={dismissScreen}
    />
  );
}

function MeasuredFooter({ children }: { children: ReactNode }): ReactElement {
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout}>
      <ScreenFooter>{children}</ScreenFooter>
    </View>
  );
}

export function StackScreen(props: StackScreenProps): ReactElement {
  const { title, subtitle, dismissal = 'back', actions, footer, variant = 'rows', children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const backgroundColor = variant === 'cards' ? colors.page : colors.canvas;

  const heading = title !== undefined && (
    <View style={[styles.heading, variant === 'cards' && styles.cardsHeading]}>
      <Text variant={getTitleVariant(title)} role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor }]}>
      <View style={[styles.bar, { borderBottomColor: isScrolled ? colors.separator : backgroundColor }]}>
        <DismissButton dismissal={dismissal} />
        <View style={styles.actions}>{actions}</View>
      </View>
      {variant === 'cards' ? (
        <View style={styles.cards}>
          {heading}
          {children}
        </View>
      ) : (
        <ScrollBody onScrolledChange={setIsScrolled}>
          {heading}
          {children}
        </ScrollBody>
      )}
      {footer && <MeasuredFooter>{footer}</MeasuredFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  cancel: { flexShrink: 1 },
  screen: { flex: 1 },
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heading: { gap: spacing.xs, marginBottom: spacing.lg },
  cardsHeading: { paddingHorizontal: layout.screenMargin },
  cards: { ...CONTENT_COLUMN, flex: 1 },
});
