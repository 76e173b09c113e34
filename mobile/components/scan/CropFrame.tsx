import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Crop, Photo } from '@/device/photo';
import { useLocale } from '@/i18n/use-locale';
import { sizes } from '@/theme';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;
const SMALLEST = 0.15;
/** A picture isn't mirrored in Arabic, so neither are the frame's edges. */
const UNMIRRORED = Platform.OS === 'web' ? null : ({ direction: 'ltr' } as const);

function moveEdge(crop: Crop, edge: keyof Crop, by: number): number {
  const [least, most] = {
    left: [0, crop.right - SMALLEST] as const,
    top: [0, crop.bottom - SMALLEST] as const,
    right: [crop.left + SMALLEST, 1] as const,
    bottom: [crop.top + SMALLEST, 1] as const,
  }[edge];
  return Math.min(Math.max(crop[edge] + by, least), most);
}

interface CropFrameProps {
  photo: Photo;
  crop: Crop;
  /** Absent while the crop can't be changed. */
  onChange?: (crop: Crop) => void;
}

/** The photo, as large as fits, under a frame whose corners are dragged. */
export function CropFrame({ photo, crop, onChange }: CropFrameProps): ReactElement {
  const { t } = useLocale();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const grabbed = useRef({ crop, pageX: 0, pageY: 0 });
  const scale = Math.max(
    0,
    Math.min((room.width - sizes.touch) / photo.width, (room.height - sizes.touch) / photo.height),
  );
  const [width, height] = [photo.width * scale, photo.height * scale];

  function drag([side, end]: (typeof CORNERS)[number], { nativeEvent }: GestureResponderEvent): void {
    const { crop: from, pageX, pageY } = grabbed.current;
    onChange?.({
      ...from,
      [side]: moveEdge(from, side, (nativeEvent.pageX - pageX) / width),
      [end]: moveEdge(from, end, (nativeEvent.pageY - pageY) / height),
    });
  }

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <View
        style={[
          {
            position: 'absolute',
            width: width + sizes.touch,
            height: height + sizes.touch,
            padding: sizes.touch / 2,
          },
          UNMIRRORED,
        ]}
      >
        <View className="flex-1">
          <Image source={photo.uri} accessibilityLabel={t('scan.photo')} style={StyleSheet.absoluteFill} />
          <View
            className="absolute h-full w-full border-scrim"
            style={{
              borderLeftWidth: crop.left * width,
              borderTopWidth: crop.top * height,
              borderRightWidth: (1 - crop.right) * width,
              borderBottomWidth: (1 - crop.bottom) * height,
            }}
          >
            <View className="flex-1 border-2 border-accent" />
          </View>
        </View>
        {onChange &&
          CORNERS.map((corner) => (
            <View
              key={corner.join()}
              testID={`crop-${corner.join('-')}`}
              className="absolute h-touch w-touch items-center justify-center web:touch-none web:select-none"
              style={{ left: crop[corner[0]] * width, top: crop[corner[1]] * height }}
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => false}
              onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
                void (grabbed.current = { crop, pageX, pageY })
              }
              onResponderMove={(event) => drag(corner, event)}
            >
              <View className="h-6 w-6 rounded-full border-2 border-page bg-accent" />
            </View>
          ))}
      </View>
    </View>
  );
}
