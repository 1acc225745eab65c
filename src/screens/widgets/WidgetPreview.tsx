import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { ADD_URL } from '../../domain/appLink';
import {
  WIDGET_ROW_COUNTS,
  type WidgetContent,
  type WidgetItem,
  type WidgetPalette,
  type WidgetRow,
  type WidgetSize,
  type WidgetSnapshot,
} from '../../domain/widget';
import { layout, radius, spacing } from '../../theme';
import type { ColorScheme } from '../../theme/palettes';

/** Typical sizes on a phone, with room for full touch targets. A preview grows with the text size. */
const WIDGET_FRAMES = {
  small: { width: 184, minHeight: 184 },
  medium: { width: 338, minHeight: 184 },
  large: { width: 338, minHeight: 354 },
} as const;

interface WidgetHandlers {
  onTick: (item: WidgetItem) => void;
  onOpenUrl: (url: string) => void;
}

interface WidgetPreviewProps extends WidgetHandlers {
  snapshot: WidgetSnapshot;
  content: WidgetContent;
  size: WidgetSize;
  colorScheme: ColorScheme;
}

interface RowProps extends WidgetHandlers {
  row: WidgetRow;
  size: WidgetSize;
  palette: WidgetPalette;
}

function Row({ row: { item, phase }, size, palette, onTick, onOpenUrl }: RowProps): ReactElement {
  const isSmall = size === 'small';
  const isLate = phase.status === 'late';
  const tickButton = (
    <Pressable aria-label={item.tickLabel} onPress={() => onTick(item)} style={styles.button}>
      <View style={[styles.tickBox, { borderColor: palette.outline }]} />
    </Pressable>
  );
  const title = (
    <Text variant={isSmall ? 'button' : 'label'} numberOfLines={isSmall ? 3 : 1} style={{ color: palette.text }}>
      {item.title}
    </Text>
  );
  const caption = (
    <Text
      variant="small"
      numberOfLines={isSmall ? 2 : 1}
      style={{ color: isLate ? palette.danger : palette.secondaryText }}
    >
      {phase.caption}
    </Text>
  );

  if (isSmall) {
    return (
      <View style={styles.smallRow}>
        <Pressable onPress={() => onOpenUrl(item.url)} style={styles.smallTitle}>
          {title}
        </Pressable>
        <View style={styles.line}>
          {tickButton}
          <View style={styles.fill}>{caption}</View>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.line, styles.row, size === 'large' && styles.largeRow]}>
      {tickButton}
      <Pressable onPress={() => onOpenUrl(item.url)} style={styles.link}>
        {title}
        {caption}
      </Pressable>
    </View>
  );
}

function getMessageIcon({ isLocked, isEmpty }: WidgetSnapshot): IconName {
  if (isLocked) return 'lock-closed';
  return isEmpty ? 'sync' : 'checkmark-circle-outline';
}

/** Draws a widget as the native code does, with the colours and texts of `snapshot`. */
export function WidgetPreview({ snapshot, content, size, colorScheme, ...handlers }: WidgetPreviewProps): ReactElement {
  const isDark = (snapshot.themeMode === 'system' ? colorScheme : snapshot.themeMode) === 'dark';
  const palette = isDark ? snapshot.darkPalette : snapshot.lightPalette;
  const headerColor = { color: palette.headerText };
  const rows = content.rows.slice(0, WIDGET_ROW_COUNTS[size]);

  return (
    <View style={[styles.widget, WIDGET_FRAMES[size], { backgroundColor: palette.background }]}>
      <View style={[styles.line, styles.header, { backgroundColor: palette.header }]}>
        <Text variant="button" numberOfLines={1} style={[styles.fill, headerColor]}>
          {content.heading}
        </Text>
        {content.dueCount > 0 && (
          <Text variant="label" style={headerColor}>
            {content.dueCount}
          </Text>
        )}
        {size !== 'small' && (
          <Pressable
            aria-label={snapshot.texts.addLabel}
            onPress={() => handlers.onOpenUrl(ADD_URL)}
            style={[styles.button, styles.add]}
          >
            <Icon name="add" color={palette.headerText} />
          </Pressable>
        )}
      </View>
      <View style={styles.body}>
        {rows.map((row) => (
          <Row key={row.item.actionId} row={row} size={size} palette={palette} {...handlers} />
        ))}
        {rows.length === 0 && (
          <View style={styles.message}>
            <Icon name={getMessageIcon(snapshot)} size={26} color={palette.secondaryText} />
            <Text variant="caption" style={[styles.centered, { color: palette.secondaryText }]}>
              {content.message}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { maxWidth: '100%', overflow: 'hidden', borderRadius: radius.sheet },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  header: { minHeight: layout.touchTarget, paddingHorizontal: spacing.xl },
  add: { marginRight: -spacing.lg },
  body: { flexGrow: 1, paddingVertical: spacing.xs },
  row: { paddingLeft: spacing.xs, paddingRight: spacing.xl },
  link: { flex: 1, justifyContent: 'center', minHeight: layout.touchTarget },
  largeRow: { minHeight: 50 },
  smallRow: { flexGrow: 1, paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingBottom: spacing.xs },
  smallTitle: { flexGrow: 1, minHeight: layout.touchTarget, paddingLeft: spacing.lg, paddingTop: spacing.sm },
  button: { width: layout.touchTarget, height: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
  tickBox: { width: 22, height: 22, borderWidth: 2, borderRadius: 7 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  centered: { textAlign: 'center' },
});
