import { Fragment, type ReactNode, useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { Panel, Row, Rule, Stack } from '../../components/common/layout';
import { Caption, Heading } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';

const RECENT_ROWS = 8;
const MORE_ROWS = 50;

interface RowsEditorProps {
  title: string;
  hint: string;
  addLabel: string;
  ids: string[];
  faulty(index: number): boolean;
  /** A fixed row above the others. */
  first?: ReactNode;
  summary(index: number, open: () => void): ReactNode;
  fields(index: number): ReactNode;
  onAdd(): void;
  onRemove(index: number): void;
}

/** Saved rows are one line each, and open when tapped, so that years of trades stay quick to load and to read. */
export function RowsEditor({
  title,
  hint,
  addLabel,
  ids,
  faulty,
  first,
  summary,
  fields,
  onAdd,
  onRemove,
}: RowsEditorProps) {
  const { t } = useWording();
  const [folded, setFolded] = useState(ids);
  const [hidden, setHidden] = useState(ids.slice(0, -RECENT_ROWS));
  const unfold = (id: string) => {
    setFolded(folded.filter((each) => each !== id));
    setHidden(hidden.filter((each) => each !== id));
  };
  const [isFolded, isHidden] = [new Set(folded), new Set(hidden)];
  // A row with an error opens, and stays open while it is put right.
  const toOpen = ids.find((id, index) => isFolded.has(id) && faulty(index));
  if (toOpen) unfold(toOpen);

  return (
    <Panel $gap="xs">
      <Heading>{title}</Heading>
      <Caption>{hint}</Caption>
      {first}
      {hidden.length > 0 && (
        <ActionButton
          emphasis="plain"
          label={t('form.showEarlier', { number: hidden.length })}
          onPress={() => setHidden(hidden.slice(0, -MORE_ROWS))}
        />
      )}
      {ids.map((id, index) =>
        isHidden.has(id) ? null : (
          <Fragment key={id}>
            <Rule />
            {isFolded.has(id) ? (
              summary(index, () => unfold(id))
            ) : (
              <Stack testID="open-row" style={{ paddingTop: 8 }}>
                {fields(index)}
                <Row style={{ justifyContent: 'flex-end' }}>
                  <ActionButton
                    destructive
                    emphasis="plain"
                    glyph="trash-outline"
                    label={t('action.remove')}
                    onPress={() => onRemove(index)}
                  />
                </Row>
              </Stack>
            )}
          </Fragment>
        ),
      )}
      <ActionButton emphasis="plain" glyph="add-circle-outline" label={addLabel} onPress={onAdd} />
    </Panel>
  );
}
