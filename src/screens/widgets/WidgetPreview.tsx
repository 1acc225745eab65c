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
import { radius, spacing } from '../../theme';
import type { ColorScheme } from '../../theme/palettes';

/** Sizes on a 390-point phone. A widget does not grow with the text size. */
const WIDGET_FRAMES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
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
    <Pressable aria-label={item.tickLabel} onPress={() => onTick(item)} style={styles.tickButton}>
      <View style={[styles.tickBox, { borderColor: palette.outline }]} />
    </Pressable>
  );
  const title = (
    <Text
      variant="label"
      allowFontScaling={false}
      numberOfLines={isSmall ? 3 : 1}
      style={[size === 'medium' && styles.fill, { color: palette.text }]}
    >
      {item.title}
    </Text>
  );
  const caption = (
    <Text
      variant="small"
      allowFontScaling={false}
      numberOfLines={isSmall ? 2 : 1}
      style={[size === 'medium' && styles.sideCaption, { color: isLate ? palette.danger : palette.secondaryText }]}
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
    <View style={[styles.line, styles.row, { height: `${100 / WIDGET_ROW_COUNTS[size]}%` }]}>
      {tickButton}
      <Pressable onPress={() => onOpenUrl(item.url)} style={[styles.fill, size === 'medium' && styles.line]}>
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
        <Text variant="button" allowFontScaling={false} numberOfLines={1} style={[styles.fill, headerColor]}>
          {content.heading}
        </Text>
        {content.dueCount > 0 && (
          <Text variant="label" allowFontScaling={false} style={headerColor}>
            {content.dueCount}
          </Text>
        )}
        {size !== 'small' && (
          <Pressable
            aria-label={snapshot.texts.addLabel}
            onPress={() => handlers.onOpenUrl(ADD_URL)}
            style={styles.add}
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
            <Text
              variant="caption"
              allowFontScaling={false}
              style={[styles.centered, { color: palette.secondaryText }]}
            >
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
  header: { height: 38, paddingHorizontal: spacing.xl },
  add: { width: 40, height: 38, marginRight: -spacing.lg, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, paddingVertical: spacing.xs },
  row: { paddingLeft: spacing.xs, paddingRight: spacing.xl },
  smallRow: { flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingBottom: spacing.xs },
  smallTitle: { flex: 1, paddingLeft: spacing.lg, paddingTop: spacing.sm },
  sideCaption: { maxWidth: '45%', marginLeft: spacing.md },
  tickButton: { width: 44, height: 36, alignItems: 'center', justifyContent: 'center' },
  tickBox: { width: 22, height: 22, borderWidth: 2, borderRadius: 7 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  centered: { textAlign: 'center' },
});
