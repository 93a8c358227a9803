import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { DEFAULT_ICON } from '../common/models/event';

/** An event's icon, or the default where the name is unknown. */
export const knownIcon = (name: string) =>
  Object.hasOwn(glyphs, name) ? (name as keyof typeof glyphs) : DEFAULT_ICON;

/** The icon as a character of the Ionicons font. */
export const glyphOf = (name: string) =>
  String.fromCodePoint(glyphs[knownIcon(name)]);
