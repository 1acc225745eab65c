import { useMemo, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { WidgetPreview } from './WidgetPreview';
import { requestNavigation } from '../../commands/requestNavigation';
import { buildWidgetSnapshot } from '../../commands/widgets/buildWidgetSnapshot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { parseAppLink } from '../../domain/appLink';
import { getWidgetContent, WIDGET_SIZES, type WidgetSize, type WidgetSnapshot } from '../../domain/widget';
import { useAppContext, useAppState, useToday } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';
import { createStyles, radius, spacing, useTheme } from '../../theme';

function useWidgetSnapshot(): WidgetSnapshot {
  const reminders = useAppState((state) => state.reminders);
  const settings = useAppState((state) => state.settings);
  const deviceLocale = useAppState((state) => state.deviceLocale);
  const today = useToday();
  return useMemo(
    () => buildWidgetSnapshot({ reminders, settings, deviceLocale, today }),
    [reminders, settings, deviceLocale, today],
  );
}

function Step({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.stepBadge}>
        <Text variant="label" style={styles.stepNumber}>
          {stepNumber}
        </Text>
      </View>
      <Text style={styles.stepText}>{text}</Text>
    </View>
  );
}

export function WidgetsScreen(): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { t } = useLocalizer();
  const context = useAppContext();
  const { widgetHost } = context.services;
  const { runCommand } = useCommand();
  const { complete } = useReminderActions();
  const today = useToday();
  const snapshot = useWidgetSnapshot();
  const [size, setSize] = useState<WidgetSize>('medium');
  const steps = t(Platform.OS === 'android' ? 'widgets.page.androidSteps' : 'widgets.page.iosSteps', {
    returnObjects: true,
  });

  function openUrl(url: string): void {
    const link = parseAppLink(url);
    if (link) requestNavigation(context, link);
  }

  const pinButton = widgetHost.canPinWidget() && (
    <Button
      icon="add"
      label={t('widgets.page.pin')}
      onPress={() => void runCommand(() => widgetHost.requestPinWidget(size))}
    />
  );

  return (
    <StackScreen title={t('settings.widgets')} subtitle={t('widgets.page.subtitle')} footer={pinButton}>
      {snapshot.isLocked && (
        <Banner
          icon="lock-closed-outline"
          tone="later"
          title={t('widgets.page.lockedTitle')}
          message={t('widgets.page.lockedMessage')}
        />
      )}
      <SegmentedControl
        label={t('widgets.page.sizeLabel')}
        options={WIDGET_SIZES.map((value) => ({ value, label: t(`widgets.page.sizes.${value}`) }))}
        value={size}
        onChange={setSize}
      />
      <View style={styles.stage}>
        <WidgetPreview
          snapshot={snapshot}
          content={getWidgetContent(snapshot, today)}
          size={size}
          colorScheme={colorScheme}
          onTick={({ reminderId }) => void complete(reminderId)}
          onOpenUrl={openUrl}
        />
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {t(`widgets.page.descriptions.${size}`)}
        </Text>
      </View>
      <Section title={t('widgets.page.howTo')}>
        {steps.map((text, index) => (
          <Step key={text} stepNumber={index + 1} text={text} />
        ))}
      </Section>
      <Section title={t('widgets.page.quickAction')}>
        <Text color="textSecondary">{t('widgets.page.quickActionHint')}</Text>
      </Section>
    </StackScreen>
  );
}

const useStyles = createStyles((colors) => ({
  stage: {
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.sheet + spacing.md,
    borderColor: colors.separator,
    backgroundColor: colors.page,
  },
  description: { textAlign: 'center' },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  stepBadge: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.brand.background,
  },
  stepNumber: { color: colors.tones.brand.text },
  stepText: { flex: 1 },
}));
