import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import type {
  WidgetPalette,
  WidgetTile,
} from '../../libs/common/models/widget';
import { CENTRED } from '../../libs/styles/metrics';
import { FONTS, type Typeface } from '../../libs/styles/type';
import { WIDGET, type WidgetTextKind } from '../../libs/styles/widget';

/** What every part of one drawing shares. */
export interface Brush {
  palette: WidgetPalette;
  rtl: boolean;
  typeface: Typeface;
  textScale: number;
}

const LEADING = 1.45;

export const hex = (color: string) => color as HexColor;

export const lineHeight = ({ textScale }: Brush, kind: WidgetTextKind) =>
  Math.ceil(WIDGET.texts[kind].size * textScale * LEADING);

function textStyle(brush: Brush, kind: WidgetTextKind): TextWidgetStyle {
  const { size, weight, color } = WIDGET.texts[kind];
  // Here a font's padding can't be turned off, and Noto Sans Arabic's doubles each line.
  const font = FONTS[brush.typeface === 'inter' ? 'inter' : 'system'][weight];
  return {
    ...(font as Pick<TextWidgetStyle, 'fontFamily' | 'fontWeight'>),
    fontSize: size * brush.textScale,
    color: hex(brush.palette[color]),
    textAlign: brush.rtl ? 'right' : 'left',
    width: kind === 'count' ? 'wrap_content' : 'match_parent',
  };
}

interface LineProps {
  brush: Brush;
  kind: WidgetTextKind;
  text: string;
}

/** One line, cut at its end. */
export function Line({ brush, kind, text }: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={textStyle(brush, kind)}
    />
  );
}

/** One line that shrinks to fit, since a figure that is cut would be wrong. */
export function FittedLine({ brush, kind, text }: LineProps) {
  const style = {
    ...textStyle(brush, kind),
    height: lineHeight(brush, kind),
    adjustsFontSizeToFit: true,
  };
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={style}
    />
  );
}

export function Paragraph({ brush, kind, text }: LineProps) {
  const style = { ...textStyle(brush, kind), textAlign: 'center' } as const;
  return <TextWidget text={text} allowFontScaling={false} style={style} />;
}

/** Not an IconWidget, which grows out of its tile with the phone's text size. */
export function Glyph(props: { glyph: string; size: number; color: string }) {
  const style = {
    fontFamily: WIDGET.iconFont,
    fontSize: props.size,
    color: hex(props.color),
  };
  return (
    <TextWidget text={props.glyph} allowFontScaling={false} style={style} />
  );
}

export function Tile({ tile, size }: { tile: WidgetTile; size: number }) {
  const style = {
    ...CENTRED,
    width: size,
    height: size,
    borderRadius: size * WIDGET.tileRadius,
    backgroundColor: hex(tile.background),
  };
  return (
    <FlexWidget style={style}>
      <Glyph {...tile} size={size * WIDGET.glyphInTile} />
    </FlexWidget>
  );
}
