import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';

interface ActionBarProps extends ButtonProps {
  problem?: string | false;
  /** Shown above the button. */
  children?: ReactNode;
}

/** A main action that needs the server. */
export function ActionBar({ problem, disabled, children, ...button }: ActionBarProps): ReactElement {
  const { t } = useLocale();
  const online = useOnline();
  return (
    <BottomBar problem={online ? problem : t('counter.needsServer')}>
      {children}
      <Button {...button} disabled={disabled || !online} />
    </BottomBar>
  );
}
