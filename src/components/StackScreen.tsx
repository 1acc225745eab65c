import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../hooks/useLocalizer';
import { CONTENT_COLUMN, layout, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ScreenFooter, ScrollBody } from './ScreenParts';
import { Text } from './Text';
import { useReportFooterHeight } from '../hooks/useToast';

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
  const reportFooterHeight = useReportFooterHeight();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    reportFooterHeight(height);
    return () => reportFooterHeight(0);
  }, [isFocused, height, reportFooterHeight]);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScreenFooter>{children}</ScreenFooter>
    </View>
  );
}

export function StackScreen(props: StackScreenProps): ReactElement {
  const { title, subtitle, dismissal = 'back', actions, footer, variant = 'rows', children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const heading = title !== undefined && (
    <View style={[styles.heading, variant === 'cards' && styles.cardsHeading]}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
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
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: variant === 'cards' ? colors.page : colors.canvas },
      ]}
    >
      <View style={styles.bar}>
        <DismissButton dismissal={dismissal} />
        <View style={styles.actions}>{actions}</View>
      </View>
      {variant === 'cards' ? (
        <View style={styles.cards}>
          {heading}
          {children}
        </View>
      ) : (
        <ScrollBody>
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
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heading: { gap: spacing.xs, marginBottom: spacing.lg },
  cardsHeading: { paddingHorizontal: layout.screenMargin },
  cards: { ...CONTENT_COLUMN, flex: 1 },
});
