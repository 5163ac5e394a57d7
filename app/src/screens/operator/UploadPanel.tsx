import { checked, type SeriesKind, seriesSchema } from '@consolidation/core';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout, FailureNote } from '../../components/common/Callout';
import { ChipGroup } from '../../components/common/ChoiceChip';
import { Cell, Cells, Panel, Stack } from '../../components/common/layout';
import { TextField } from '../../components/common/TextField';
import { Caption, Heading } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useMarketUpload } from '../../hooks/useOperator';
import { failedWith } from '../../services/Failure';

const CONTENTS = ['rate_pct_day', 'index_level', 'prices'] as const;

function Progress({ fraction }: { fraction: number }) {
  const { t, write } = useWording();
  const { muted, ink } = useTheme();
  const text =
    fraction < 1 ? t('operator.sending', { done: write.percent(fraction, 0) }) : t('operator.reading');
  return (
    <Stack $gap="xs">
      <View
        role="progressbar"
        aria-label={text}
        aria-valuenow={Math.round(fraction * 100)}
        style={{ height: 8, borderRadius: 4, backgroundColor: muted }}
      >
        <View
          style={{ width: `${fraction * 100}%`, height: 8, borderRadius: 4, backgroundColor: ink.brand }}
        />
      </View>
      <Caption>{text}</Caption>
    </Stack>
  );
}

export function UploadPanel() {
  const { t, write } = useWording();
  const upload = useMarketUpload();
  const picker = useRef<HTMLInputElement>(null);
  const [content, setContent] = useState<SeriesKind | 'prices'>('rate_pct_day');
  const [file, setFile] = useState<File | null>(null);
  const [progress, setProgress] = useState(0);
  const { control, handleSubmit } = useCheckedForm(
    ({ code, name }: { code: string; name: string }) => ({
      series:
        content === 'prices'
          ? undefined
          : checked(seriesSchema, { code: code.trim(), name: name.trim() || undefined, kind: content }),
    }),
    { code: '', name: '' },
  );
  const send = handleSubmit(({ series }) => {
    setProgress(0);
    if (file) upload.mutate({ file, series, onProgress: setProgress });
  });

  const read = upload.data;
  const summary = read && [
    t('operator.read', {
      points: write.decimal(read.points, 0),
      from: write.date(read.firstDate),
      to: write.date(read.lastDate),
    }),
    'tickers' in read && t('operator.tickers', { number: write.decimal(read.tickers, 0) }),
    read.skippedRows > 0 && t('operator.skipped', { number: write.decimal(read.skippedRows, 0) }),
  ];
  return (
    <Panel>
      <Stack $gap="xs">
        <Heading>{t('operator.load')}</Heading>
        <ChipGroup
          label={t('operator.content')}
          value={content}
          onChange={setContent}
          choices={CONTENTS.map((value) => ({ value, label: t(`operator.contents.${value}`) }))}
        />
        <Caption>{t(`operator.contentHints.${content}`)}</Caption>
      </Stack>
      {content !== 'prices' && (
        <Cells>
          <Cell>
            <TextField
              control={control}
              name="code"
              label={t('operator.code')}
              placeholder="CDI"
              autoCapitalize="characters"
            />
          </Cell>
          <Cell>
            <TextField control={control} name="name" label={t('column.name')} />
          </Cell>
        </Cells>
      )}
      <input
        ref={picker}
        type="file"
        hidden
        onChange={({ target }) => {
          setFile(target.files?.[0] ?? file);
          upload.reset();
          // Otherwise choosing the same file again, once it is corrected, would go unnoticed.
          target.value = '';
        }}
      />
      <ActionButton
        emphasis="outlined"
        glyph="document-outline"
        label={file?.name ?? t('operator.chooseFile')}
        onPress={() => picker.current?.click()}
      />
      <ActionButton
        glyph="cloud-upload-outline"
        label={t('operator.upload')}
        disabled={!file}
        busy={upload.isPending}
        onPress={send}
      />
      {upload.isPending && <Progress fraction={progress} />}
      {summary && (
        <Callout urgent tint="gain" glyph="checkmark-circle" text={summary.filter(Boolean).join(' ')} />
      )}
      <FailureNote error={upload.error}>
        {(failedWith(upload.error, 'file_refused') || failedWith(upload.error, 'body_too_large')) && (
          <Caption ink="main">{upload.error.reply.message}</Caption>
        )}
      </FailureNote>
    </Panel>
  );
}
