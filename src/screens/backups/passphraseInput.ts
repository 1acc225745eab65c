import type { TextInputProps } from '../../components/TextInput';

/** Keeps the keyboard from changing or learning a passphrase, also while it is shown. */
export const PASSPHRASE_INPUT_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
