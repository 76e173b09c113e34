import { memo, type ReactElement } from 'react';
import { Ionicons } from '@/assets/icons';
import { useLocale } from '@/i18n/use-locale';
import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const POINTS_ALONG_THE_TEXT = /-(back|forward)|^log-(in|out)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export const Icon = memo(function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactElement {
  const isMirrored = useLocale().isRtl && POINTS_ALONG_THE_TEXT.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && MIRRORED} />
  );
});
