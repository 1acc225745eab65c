import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, spacing, useTheme, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  /** A shorter form of `label` for the button. */
  caption?: string;
  icon: IconName;
  tone: ToneName;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** Closes the row when the list recycles it for another item. */
  itemKey: string;
  /** Runs as soon as the row is swiped open from its leading edge. */
  leadingAction?: SwipeAction;
  trailingActions: readonly SwipeAction[];
  /** The content must ignore presses while `isOpen`: the touch that swipes or closes the row also presses it. */
  renderContent: (isOpen: boolean) => ReactNode;
}

function ActionButton({ action, onPress }: { action: SwipeAction; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { background, text: color } = useTheme().colors.tones[action.tone];
  return (
    <Pressable onPress={onPress} tabIndex={-1} style={[styles.action, { backgroundColor: background }]}>
      <Icon name={action.icon} color={color} />
      <Text variant="small" maxFontSizeMultiplier={1.2} style={{ color }}>
        {action.caption ?? action.label}
      </Text>
    </Pressable>
  );
}

/** The buttons are hidden from screen readers; the row's content offers them as accessibility actions. */
export function SwipeableRow({
  itemKey,
  leadingAction,
  trailingActions,
  renderContent,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemKey, setOpenItemKey] = useState<string | null>(null);
  const isOpen = openItemKey === itemKey;

  useEffect(() => {
    if (openItemKey !== null && openItemKey !== itemKey) swipeableRef.current?.close();
  }, [itemKey, openItemKey]);

  function runAction(action: SwipeAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  function renderActions(actions: readonly SwipeAction[]): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={action.label} action={action} onPress={() => runAction(action)} />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.4}
      leftThreshold={64}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leadingAction && (() => renderActions([leadingAction]))}
      renderRightActions={() => renderActions(trailingActions)}
      onSwipeableOpenStartDrag={() => setOpenItemKey(itemKey)}
      onSwipeableClose={() => setOpenItemKey(null)}
      onSwipeableWillOpen={(direction) =>
        direction === SwipeDirection.RIGHT && leadingAction && runAction(leadingAction)
      }
      childrenContainerStyle={styles.content}
    >
      {renderContent(isOpen)}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  content: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
}));
