import { FlexWidget } from 'react-native-android-widget';
import {
  WIDGET_ROWS,
  type WidgetRow,
  type WidgetScene,
} from '../../libs/common/models/widget';
import { LANGUAGES } from '../../libs/localization/languages';
import { WIDGET } from '../../libs/styles/widget';
import {
  type Brush,
  FittedLine,
  Glyph,
  hex,
  Line,
  lineHeight,
  Paragraph,
  Tile,
} from './parts';
import { styles } from './style';

/** A widget can't scroll, so its text follows the phone's size only this far. */
const MAX_TEXT_SCALE = 1.3;

const opens = ({ link, spoken }: WidgetRow) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri: link },
  accessibilityLabel: spoken,
});

function Small(props: { brush: Brush; row: WidgetRow; height: number }) {
  const { brush, row, height } = props;
  // In a low cell the tile gives way first, and then the date.
  const spare =
    height -
    2 * WIDGET.padding -
    lineHeight(brush, 'figure') -
    lineHeight(brush, 'title') -
    lineHeight(brush, 'when');
  const alignItems = brush.rtl ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget {...opens(row)} style={{ ...styles.small, alignItems }}>
      {spare >= WIDGET.tile.small && (
        <Tile tile={row.tile} size={WIDGET.tile.small} />
      )}
      <FlexWidget style={styles.space} />
      <FittedLine brush={brush} kind="figure" text={row.count} />
      <Line brush={brush} kind="title" text={row.title} />
      {spare >= 0 && <FittedLine brush={brush} kind="when" text={row.when} />}
    </FlexWidget>
  );
}

function MediumRow({ brush, row }: { brush: Brush; row?: WidgetRow }) {
  if (!row) {
    return <FlexWidget style={styles.space} />;
  }
  const tile = <Tile tile={row.tile} size={WIDGET.tile.medium} />;
  const count = <Line brush={brush} kind="count" text={row.count} />;
  // The views are drawn outside any window, where Android mirrors nothing.
  return (
    <FlexWidget {...opens(row)} style={styles.row}>
      {brush.rtl ? count : tile}
      <FlexWidget style={styles.title}>
        <Line brush={brush} kind="title" text={row.title} />
      </FlexWidget>
      {brush.rtl ? tile : count}
    </FlexWidget>
  );
}

function Medium({ brush, rows }: { brush: Brush; rows: WidgetRow[] }) {
  return (
    <FlexWidget style={styles.medium}>
      {Array.from({ length: WIDGET_ROWS.medium }, (_, index) => (
        <MediumRow key={index} brush={brush} row={rows[index]} />
      ))}
    </FlexWidget>
  );
}

function Message({ brush, text }: { brush: Brush; text: string }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={text}
      style={styles.message}
    >
      <Glyph {...WIDGET.moon} color={brush.palette.accent} />
      <Paragraph brush={brush} kind="message" text={text} />
    </FlexWidget>
  );
}

interface WidgetViewProps extends WidgetScene {
  height: number;
  fontScale: number;
}

/** The library calls these as plain functions: none may use a hook or return null. */
export function WidgetView({
  data,
  face,
  size,
  look,
  height,
  fontScale,
}: WidgetViewProps) {
  const brush: Brush = {
    palette: data.palettes[look],
    rtl: data.rtl,
    typeface: LANGUAGES[data.language].typeface,
    textScale: Math.min(fontScale, MAX_TEXT_SCALE),
  };
  const [first] = face.rows;
  const backgroundColor = hex(brush.palette.background);
  return (
    <FlexWidget style={{ ...styles.card, backgroundColor }}>
      {!first && <Message brush={brush} text={face.message} />}
      {first && size === 'small' && (
        <Small brush={brush} row={first} height={height} />
      )}
      {first && size === 'medium' && <Medium brush={brush} rows={face.rows} />}
    </FlexWidget>
  );
}
