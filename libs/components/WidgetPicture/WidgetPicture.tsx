import type { ReactNode } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import type {
  WidgetRow,
  WidgetScene,
  WidgetTile,
} from '../../common/models/widget';
import { isolate } from '../../localization/direction';
import { CENTRED } from '../../styles/metrics';
import { WIDGET, type WidgetTextKind } from '../../styles/widget';
import { SummaryButton } from '../SummaryButton/SummaryButton';
import { styles, textStyle } from './style';

function Glyph(props: { glyph: string; size: number; color: string }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: props.size, color: props.color }]}
    >
      {props.glyph}
    </Text>
  );
}

function Tile({ tile, size }: { tile: WidgetTile; size: number }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * WIDGET.tileRadius,
    backgroundColor: tile.background,
  };
  return (
    <View style={[CENTRED, shape]}>
      <Glyph {...tile} size={size * WIDGET.glyphInTile} />
    </View>
  );
}

interface WidgetPictureProps extends WidgetScene {
  /** Makes each event tappable. */
  onOpen?(link: string): void;
}

/** A widget as the home screen draws it, as wide as its parent. It needs no provider. */
export function WidgetPicture({
  data,
  face,
  size,
  look,
  onOpen,
}: WidgetPictureProps) {
  const palette = data.palettes[look];
  const [first] = face.rows;

  const text = (kind: WidgetTextKind, content: string) => (
    <Text
      allowFontScaling={false}
      numberOfLines={kind === 'title' ? 1 : undefined}
      style={textStyle(data, palette, kind)}
    >
      {isolate(content, data.rtl)}
    </Text>
  );

  const stop = (row: WidgetRow, style: ViewStyle, children: ReactNode) =>
    onOpen ? (
      <SummaryButton
        key={row.link}
        grows={size === 'small'}
        label={row.spoken}
        onPress={() => onOpen(row.link)}
        style={style}
      >
        {children}
      </SummaryButton>
    ) : (
      <View
        key={row.link}
        accessible
        role="img"
        aria-label={row.spoken}
        style={style}
      >
        {children}
      </View>
    );

  const small = (row: WidgetRow) =>
    stop(
      row,
      styles.small,
      <>
        <Tile tile={row.tile} size={WIDGET.tile.small} />
        <View style={styles.spacer} />
        {text('figure', row.count)}
        {text('title', row.title)}
        {text('when', row.when)}
      </>,
    );

  const line = (row: WidgetRow) =>
    stop(
      row,
      styles.row,
      <>
        <Tile tile={row.tile} size={WIDGET.tile.medium} />
        <View style={styles.spacer}>{text('title', row.title)}</View>
        {text('count', row.count)}
      </>,
    );

  return (
    <View
      testID={`widget-${size}-${look}`}
      style={[styles.card, { backgroundColor: palette.background }]}
    >
      {first && (size === 'small' ? small(first) : face.rows.map(line))}
      {!first && (
        <View style={styles.message}>
          <Glyph {...WIDGET.moon} color={palette.accent} />
          {text('message', face.message)}
        </View>
      )}
    </View>
  );
}
