import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { directedText } from '@/device/text-direction';
import { useLocale } from '@/i18n/use-locale';

const SIZES = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  detail: 'text-detail',
  caption: 'text-caption',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  deep: 'text-deep',
  page: 'text-page',
  warning: 'text-warning',
  success: 'text-success',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** Headings and larger are bold unless told otherwise. */
  bold?: boolean;
  center?: boolean;
}

/** Memoised, since most words stay the same when a list reuses a card. */
export const Text = memo(function Text({
  size = 'body',
  tone = 'ink',
  bold = size === 'display' || size === 'title' || size === 'heading',
  center = false,
  className = '',
  ...props
}: TextProps): ReactElement {
  const direction = useLocale().isRtl ? 'rtl' : 'ltr';
  // Left to itself, text takes its direction from its first letter, and a Latin brand would jump sides.
  const directed = directedText(props, direction);
  return (
    <NativeText
      {...props}
      {...directed}
      className={`${SIZES[size]} ${TONES[tone]} ${bold ? 'font-strong' : 'font-regular'} ${center ? 'text-center' : 'native:text-left'} ${className}`}
    />
  );
});

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} size="heading" {...props} />;
}
