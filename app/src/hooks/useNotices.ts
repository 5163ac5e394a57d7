import type { Notice } from '@consolidation/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { flash } from '../components/common/FlashStack';
import { useWording, type Wording } from '../contexts/WordingProvider';
import { notificationPermission } from '../services/notificationPermission';
import { localPushChannel } from '../services/pushChannel';
import { useUser, useUserChange } from './useAccount';
import { useConnectionsRefresh } from './useConnections';

export type NoticeToggle = 'notifySync' | 'notifyDigest';

function noticeText(notice: Notice, { t, write }: Wording): string {
  if (notice.kind !== 'month_closed') return t(`notice.${notice.kind}`, { institution: notice.institution });
  return t('notice.month_closed', {
    month: write.month(notice.period),
    rate: write.signedPercent(notice.return),
    gain: write.signedReais(notice.gainCents),
  });
}

export function useNoticeDelivery(): void {
  const wording = useWording();
  const refreshConnections = useConnectionsRefresh();
  const user = useUser();
  const wanted = Boolean(user?.notifySync || user?.notifyDigest);
  const show = useEffectEvent((notice: Notice) => {
    flash(noticeText(notice, wording), 'notice');
    void refreshConnections();
  });
  useEffect(() => (wanted ? localPushChannel.onMessage((notice) => show(notice)) : undefined), [wanted]);
}

export function useNoticeToggles() {
  const { explain } = useWording();
  const user = useUser();
  const change = useUserChange();
  const [moved, setMoved] = useState<Partial<Record<NoticeToggle, boolean>>>({});
  const [denied, setDenied] = useState(false);

  async function set(toggle: NoticeToggle, on: boolean) {
    setMoved({ [toggle]: on });
    try {
      const isFirst = on && !user?.notifySync && !user?.notifyDigest;
      const refused = isFirst && !(await localPushChannel.requestPermission());
      setDenied(refused);
      if (!refused)
        await change.mutateAsync({
          [toggle]: on,
          ...(isFirst && { pushToken: await localPushChannel.getToken() }),
        });
    } catch (error) {
      flash(explain(error), 'failure');
    } finally {
      setMoved({});
    }
  }

  return {
    isOn: (toggle: NoticeToggle) => moved[toggle] ?? user?.[toggle] ?? false,
    set,
    denied,
    openSettings: notificationPermission.openSettings,
  };
}
