import { useState } from 'react';
import { Image, View } from 'react-native';
import { useServices } from '../../providers/services';
import { photoPath } from '../../redux/thunks/photos';
import { blend, underWhiteText } from '../../styles/color';
import { COVER } from '../../styles/metrics';

const TOP_START = { x: 0, y: 0 };
const BOTTOM_END = { x: 1, y: 1 };

/** Dark enough for white text on any photo, at the top and at the bottom. */
const SHADE = {
  colors: ['#00000099', '#0000001A', '#0000008C', '#000000B3'],
  locations: [0.1, 0.38, 0.62, 1],
};

interface BackdropProps {
  /** A stored photo's file name. */
  photo: string | null;
  color: string;
}

/** Fills its parent with an event's photo, or its colour when it has none or the file is missing. */
export function Backdrop({ photo, color }: BackdropProps) {
  const { files, views } = useServices();
  const [missing, setMissing] = useState<string | null>(null);
  const ground = underWhiteText(color);
  return (
    <View aria-hidden style={[COVER, { backgroundColor: ground }]}>
      {photo && photo !== missing ? (
        <>
          <Image
            source={{ uri: files.uriOf(photoPath(files, photo)) }}
            onError={() => setMissing(photo)}
            resizeMode="cover"
            style={COVER}
            testID="event-photo"
          />
          <views.Gradient {...SHADE} style={COVER} />
        </>
      ) : (
        <views.Gradient
          colors={[ground, blend(ground, '#000000', 0.6)]}
          start={TOP_START}
          end={BOTTOM_END}
          style={COVER}
        />
      )}
    </View>
  );
}
