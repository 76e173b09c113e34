import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/i18n/use-locale';
import { colors } from '@/theme';

interface BannerProps {
  /** White text and actions, which stay on the gradient's dark end. */
  children: ReactNode;
  picture: ReactNode;
}

export function Banner({ children, picture }: BannerProps): ReactElement {
  const start = useLocale().isRtl ? 1 : 0;
  return (
    <View className="min-h-[180px] flex-row items-center gap-gap overflow-hidden rounded-banner p-gutter">
      <LinearGradient
        colors={[colors.deep, colors.accent, colors.glow]}
        locations={[0, 0.65, 1]}
        start={{ x: start, y: 0 }}
        end={{ x: 1 - start, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-start gap-1">{children}</View>
      <View aria-hidden>{picture}</View>
    </View>
  );
}
