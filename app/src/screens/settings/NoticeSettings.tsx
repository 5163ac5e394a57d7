import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout } from '../../components/common/Callout';
import { Sheet } from '../../components/common/Sheet';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Words } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { useNoticeToggles } from '../../hooks/useNotices';
import { useOffline } from '../../hooks/useReachability';
import { Group } from './Group';

const TOGGLES = [
  { name: 'notifySync', glyph: 'sync' },
  { name: 'notifyDigest', glyph: 'calendar' },
] as const;

export function NoticeSettings() {
  const { t } = useWording();
  const offline = useOffline();
  const { isOn, set, denied, openSettings } = useNoticeToggles();
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Group title={t('settings.notifications')}>
        {TOGGLES.map(({ name, glyph }) => (
          <SwitchRow
            key={name}
            glyph={glyph}
            title={t(`settings.${name}.title`)}
            detail={t(`settings.${name}.text`)}
            on={isOn(name)}
            disabled={offline}
            onChange={(on) => void set(name, on)}
          />
        ))}
      </Group>
      {denied && (
        <Callout urgent tint="warning" glyph="notifications-off" text={t('settings.denied')}>
          <ActionButton
            emphasis="plain"
            label={t('settings.openSystem')}
            onPress={openSettings ?? (() => setExplaining(true))}
          />
        </Callout>
      )}
      {explaining && (
        <Sheet title={t('settings.notifications')} onClose={() => setExplaining(false)}>
          <Words size="body">{t('settings.browserSteps')}</Words>
        </Sheet>
      )}
    </>
  );
}
