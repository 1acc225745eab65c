import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { listBirthdayFacts } from './describeBirthday';
import { CardRow } from '../../components/CardRow';
import { Text } from '../../components/Text';
import type { UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenReminder } from '../../hooks/useOpenReminder';

interface BirthdayRowProps {
  birthday: UpcomingBirthday;
  searchTerms: readonly string[];
}

export function BirthdayRow({ birthday, searchTerms }: BirthdayRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const openReminder = useOpenReminder();
  const { reminder, age } = birthday;
  const facts = listBirthdayFacts(localizer, birthday, today);
  const ageLabels = age === null ? [] : [t('reminder.turns', { age })];
  return (
    <CardRow
      title={reminder.title}
      subtitle={facts.join(' · ')}
      searchTerms={searchTerms}
      aria-label={[reminder.title, ...ageLabels, ...facts].join(', ')}
      onPress={() => openReminder(reminder)}
      leading={<Avatar name={reminder.title} />}
      trailing={
        age !== null && (
          <View style={styles.age}>
            <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('birthdays.turns')}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.number}>
              {age}
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  age: { alignItems: 'flex-end' },
  number: { lineHeight: 25 },
});
