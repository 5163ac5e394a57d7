import { Panel } from '../../components/common/layout';
import { Page, Scroller } from '../../components/common/Page';
import { Heading, Words } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';

const TOPICS = ['server', 'device', 'usage', 'others', 'deletion'] as const;

export function PrivacyScreen() {
  const { t } = useWording();
  return (
    <Page title={t('screen.privacy')}>
      <Scroller>
        {TOPICS.map((topic) => (
          <Panel key={topic} $gap="xs">
            <Heading size="body">{t(`privacy.${topic}.title`)}</Heading>
            <Words ink="soft">{t(`privacy.${topic}.text`)}</Words>
          </Panel>
        ))}
      </Scroller>
    </Page>
  );
}
