import type { ComponentProps } from 'react';
import { BlankSlate, Waiting } from '../../components/common/BlankSlate';
import { Page } from '../../components/common/Page';
import { useWording } from '../../contexts/WordingProvider';
import { useUser } from '../../hooks/useAccount';

/** The backend refuses an investor all the same. This only spares them a screen of errors. */
export function OperatorPage(page: ComponentProps<typeof Page>) {
  const { t } = useWording();
  const user = useUser();
  if (user?.role === 'operator') return <Page {...page} />;
  return (
    <Page title={page.title}>
      {user ? <BlankSlate glyph="lock-closed" title={t('problem.forbidden')} /> : <Waiting />}
    </Page>
  );
}
