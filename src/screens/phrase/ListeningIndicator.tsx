import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, radius, spacing, useTheme } from '../../theme';

const PULSE_DURATION_MS = 900;
const MICROPHONE_SIZE = 76;
const HALO_SIZE = 112;

interface ListeningIndicatorProps {
  /** False until the microphone is open. */
  isListening: boolean;
  transcript: string;
  onStop: () => void;
}

/** Reanimated leaves it still under Reduce Motion. */
function Halo(): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withRepeat(withTiming(0.82, { duration: PULSE_DURATION_MS }), -1, true)), [scale]);
  return <Animated.View style={[styles.halo, pulseStyle]} />;
}

export function ListeningIndicator({ isListening, transcript, onStop }: ListeningIndicatorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View style={styles.content}>
      <View style={styles.art}>
        {isListening && <Halo />}
        <View style={[styles.microphone, { backgroundColor: isListening ? colors.brand : colors.inset }]}>
          <Icon name="mic" size={36} color={isListening ? colors.onBrand : colors.textSecondary} />
        </View>
      </View>
      {/* No live region: the microphone would transcribe the screen reader. */}
      <Text variant="label" color="textSecondary" style={styles.centered}>
        {t(isListening ? 'phrase.dictation.listening' : 'phrase.dictation.starting')}
      </Text>
      <Text
        variant="lead"
        color={transcript ? 'text' : 'textSecondary'}
        style={[styles.transcript, transcript !== '' && styles.spokenTranscript]}
      >
        {transcript || t('phrase.dictation.example')}
      </Text>
      <Button icon="stop" label={t('phrase.dictation.stop')} onPress={onStop} />
      <Text variant="caption" color="textSecondary" style={styles.centered}>
        {t('phrase.dictation.privacy')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  art: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', width: HALO_SIZE, height: HALO_SIZE },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.brand.background,
  },
  microphone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    borderRadius: radius.pill,
  },
  centered: { textAlign: 'center' },
  transcript: { minHeight: 72, textAlign: 'center' },
  spokenTranscript: { fontWeight: '600' },
}));
