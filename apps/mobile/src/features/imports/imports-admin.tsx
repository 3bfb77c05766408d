import { useState, type ReactNode } from 'react';
import type { Import } from '@desk/core/model/import';
import { formatMoment } from '../../ui/format';
import { Group, Row } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Finished } from './finished';
import { Preparing } from './preparing';
import { useImports } from './queries';
import { Running } from './running';

const stateWords = { draft: 'Not started', running: 'Running', done: 'Done', failed: 'Not finished' };

export default function ImportsAdmin(): ReactNode {
  return <Loaded query={useImports()}>{({ items }) => <Imports all={items} />}</Loaded>;
}

function Imports({ all }: { all: Import[] }): ReactNode {
  // After a reload, the page goes on with the import that was in hand.
  const [openId, open] = useState(all[0]?.state === 'done' ? undefined : all[0]?.id);
  const current = all.find(({ id }) => id === openId);
  const others = all.filter((it) => it !== current && it.files.length > 0);
  return (
    <Body>
      {current?.state === 'running' ? (
        <Running of={current} />
      ) : current?.state === 'done' ? (
        <Finished of={current} onNext={() => open(undefined)} />
      ) : (
        <Preparing draft={current} onCreated={open} />
      )}
      {others.length > 0 && (
        <Group title="Other imports of the last week">
          {others.map(({ id, files, state, createdAt }) => (
            <Row
              key={id}
              leads
              title={
                files.length > 1 ? `${files[0]?.name} and ${files.length - 1} more` : (files[0]?.name ?? '')
              }
              detail={`${stateWords[state]} · ${formatMoment(createdAt)}`}
              onPress={() => open(id)}
            />
          ))}
        </Group>
      )}
    </Body>
  );
}
