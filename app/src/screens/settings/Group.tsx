import { Children, Fragment, type ReactNode } from 'react';
import { Panel, Rule, Stack } from '../../components/common/layout';
import { Heading } from '../../components/common/Words';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack>
      <Heading size="body">{title}</Heading>
      <Panel $gap="none" style={{ paddingVertical: 2 }}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </Stack>
  );
}
