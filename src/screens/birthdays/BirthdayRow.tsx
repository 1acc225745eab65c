import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listBirthdayFacts } from './describeBirthday';
import { Avatar } from '../../components/Avatar';
import { CardRow } from '../../components/CardRow';
import { Text } from '../../components/Text';
import type { UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenReminder } from '../../hooks/useOpenReminder';
import { LIMITED_FONT_SCALE } from '../../theme';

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
            <Text variant="small" color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {t('birthdays.turns')}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.number}>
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
