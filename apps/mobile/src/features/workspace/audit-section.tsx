import Cog from 'lucide-react-native/icons/cog';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { auditEndpoints } from '@desk/core/api/audit';
import type { AuditEntry, AuditKind } from '@desk/core/model/audit';
import { usePages } from '../../data/queries';
import { Chip, ChipRow } from '../../ui/chip';
import { formatMoment } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Avatar } from '../../ui/marks';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, widths } from '../../ui/tokens';

const avatarSize = 32;

const filters: { kind?: AuditKind; label: string }[] = [
  { label: 'Everything' },
  { kind: 'change', label: 'Changes' },
  { kind: 'sign_in', label: 'Sign-ins' },
];

export default function AuditSection(): ReactNode {
  const [kind, setKind] = useState<AuditKind>();
  const pages = usePages(
    auditEndpoints.listAuditLog,
    { query: { kind } },
    { topics: ['members', 'workspace'] },
  );
  return (
    <Stack grow style={{ maxWidth: widths.reading }}>
      <ChipRow>
        {filters.map((filter) => (
          <Chip
            key={filter.label}
            label={filter.label}
            selected={filter.kind === kind}
            onPress={() => setKind(filter.kind)}
          />
        ))}
      </ChipRow>
      <List
        focusable
        pages={pages}
        row={(entry) => <Entry {...entry} />}
        empty={<Empty icon={ScrollText} title="Nothing recorded yet" />}
      />
    </Stack>
  );
}

function Entry({ actorId, actorName, action, detail, createdAt }: AuditEntry): ReactNode {
  return (
    <Inline
      gap="m"
      style={{ alignItems: 'flex-start', paddingHorizontal: space.l, paddingVertical: space.s }}
    >
      {actorId === 'system' ? (
        <Stack
          style={{ width: avatarSize, height: avatarSize, alignItems: 'center', justifyContent: 'center' }}
        >
          <Icon of={Cog} />
        </Stack>
      ) : (
        <Avatar ours name={actorName} size={avatarSize} />
      )}
      <Stack grow>
        <Text size="small" strong>
          {action}
        </Text>
        {detail && (
          <Text size="small" selectable>
            {detail}
          </Text>
        )}
        <Text size="caption" color="muted">
          {actorName} · {formatMoment(createdAt)}
        </Text>
      </Stack>
    </Inline>
  );
}
