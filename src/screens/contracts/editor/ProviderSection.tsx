import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContractForm } from './useContractEditor';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import type { TextInputProps } from '../../../components/TextInput';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { spacing } from '../../../theme';

const FIELDS = [
  { field: 'provider', autoCapitalize: 'words' },
  { field: 'customerNumber', autoCapitalize: 'characters' },
  { field: 'providerEmail', autoCapitalize: 'none', inputMode: 'email', autoComplete: 'off' },
  { field: 'holderName', autoCapitalize: 'words', autoComplete: 'name' },
] as const satisfies (TextInputProps & { field: string })[];

export function ProviderSection({ draft, changeDraft, getError }: ContractForm): ReactElement {
  const { t } = useLocalizer();
  return (
    <Section title={t('contracts.editor.forMail')}>
      <View style={styles.fields}>
        {FIELDS.map(({ field, ...inputProps }) => (
          <TextField
            key={field}
            label={t(`contracts.fields.${field}`)}
            autoCorrect={false}
            value={draft[field]}
            onChangeText={(text) => changeDraft({ [field]: text })}
            error={getError(field)}
            {...inputProps}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: -spacing.md },
});
