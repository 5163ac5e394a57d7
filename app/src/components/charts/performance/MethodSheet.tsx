import { useWording } from '../../../contexts/WordingProvider';
import { Stack } from '../../common/layout';
import { Sheet } from '../../common/Sheet';
import { Words } from '../../common/Words';

const TOPICS = ['return', 'gain', 'benchmarks', 'estimates', 'limits'] as const;

export function MethodSheet({ onClose }: { onClose(): void }) {
  const { t } = useWording();
  return (
    <Sheet title={t('method.title')} onClose={onClose}>
      {TOPICS.map((topic) => (
        <Stack key={topic} $gap="xs">
          <Words weight="bold">{t(`method.${topic}.title`)}</Words>
          <Words ink="soft">{t(`method.${topic}.text`)}</Words>
        </Stack>
      ))}
    </Sheet>
  );
}
