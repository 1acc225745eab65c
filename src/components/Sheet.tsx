import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../hooks/useLocalizer';
import { useServices } from '../hooks/useServices';
import { useShowToast } from '../hooks/useToast';
import { createStyles, layout, LIMITED_FONT_SCALE, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

/** A bottom sheet that is open while it is mounted. It is drawn inside the app's view tree, under the app lock. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - layout.maxContentWidth) / 2);
  const { lifecycle } = useServices();
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    showToast(null);
    sheetRef.current?.present();
    const unsubscribe = lifecycle.subscribeToBackPress(() => sheetRef.current?.dismiss());
    return () => {
      isMountedRef.current = false;
      unsubscribe();
    };
  }, [lifecycle, showToast]);

  // The library also reports the dismissal that follows an unmount, when another sheet may already be open.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: sideMargin }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <View style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: { borderRadius: radius.sheet, backgroundColor: colors.card },
  handle: { width: 36, backgroundColor: colors.outline },
  content: { paddingHorizontal: layout.screenMargin },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md, marginBottom: spacing.xs },
  title: { flex: 1 },
}));
