import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';

/** A main action that needs the server. */
export function ActionBar({
  problem,
  disabled,
  ...button
}: ButtonProps & { problem?: string | false }): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  return (
    <BottomBar problem={online ? problem : t('common.needsConnection')}>
      <Button {...button} disabled={disabled || !online} />
    </BottomBar>
  );
}
