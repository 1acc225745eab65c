import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { PlusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles, radius, spacing } from '../../theme';

/** The user and the assistant take turns, and the user starts. */
const CONVERSATIONS = {
  ios: {
    add: ['assistant.iosAdd', 'assistant.iosQuestion', 'assistant.example', 'answers.added'],
    ask: ['assistant.iosAsk', 'assistant.iosAnswer'],
  },
  android: {
    add: ['assistant.androidAdd', 'answers.added'],
    ask: ['assistant.androidAsk', 'assistant.androidAnswer'],
  },
} as const;

const PRIVACY_FACTS = [
  { icon: 'mic-outline', key: 'recognition' },
  { icon: 'shield-checkmark-outline', key: 'storage' },
  { icon: 'lock-closed-outline', key: 'lock' },
] as const;

function Conversation({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.conversation}>
      {lines.map((line, index) => {
        const isUser = index % 2 === 0;
        return (
          <View key={line} style={[styles.bubble, isUser ? styles.userBubble : styles.assistantBubble]}>
            <Text style={isUser && styles.userText}>{line}</Text>
          </View>
        );
      })}
    </View>
  );
}

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>): ReactElement {
  const { t } = useLocalizer();
  const needsPlus = usePlusGate('voice').access !== 'available';
  const conversations = CONVERSATIONS[Platform.OS === 'android' ? 'android' : 'ios'];
  const plusButton = needsPlus && (
    <Button
      label={t('widgets.assistant.plusAction')}
      onPress={() => navigation.navigate('Paywall', { feature: 'voice' })}
    />
  );

  return (
    <StackScreen title={t('settings.assistant')} subtitle={t('widgets.assistant.subtitle')} footer={plusButton}>
      {(['add', 'ask'] as const).map((topic) => (
        <Section key={topic} title={t(`widgets.assistant.${topic}`)} badge={needsPlus && <PlusBadge />}>
          <Conversation lines={conversations[topic].map((key) => t(`widgets.${key}`))} />
        </Section>
      ))}
      <Section title={t('widgets.assistant.privacy')}>
        {PRIVACY_FACTS.map(({ icon, key }) => (
          <FieldRow
            key={key}
            icon={icon}
            label={t(`widgets.assistant.${key}`)}
            hint={t(`widgets.assistant.${key}Hint`)}
          />
        ))}
      </Section>
    </StackScreen>
  );
}

const useStyles = createStyles((colors) => ({
  conversation: { gap: spacing.md, marginTop: spacing.md },
  bubble: { maxWidth: '88%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  userBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.sm,
    backgroundColor: colors.tones.brand.background,
  },
  assistantBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.sm, backgroundColor: colors.inset },
  userText: { color: colors.tones.brand.text, fontWeight: '600' },
}));
