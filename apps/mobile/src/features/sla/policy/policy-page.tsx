import { useMemo, type ReactNode } from 'react';
import { slaEndpoints } from '@desk/core/api/sla';
import { isRefusal } from '@desk/core/model/refusal';
import { slaLimits, type SlaPolicy } from '@desk/core/model/sla';
import { change } from '../../../data/change';
import { useOffline } from '../../../data/connection';
import { useEndpoint } from '../../../data/queries';
import { useLeaveGuard } from '../../../navigation/use-leave-guard';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Group } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Toggle } from '../../../ui/toggle';
import { useForm } from '../../../ui/use-form';
import { BusinessHours } from './business-hours';
import { Holidays } from './holidays';
import { Targets } from './targets';
import { policyFormSchema, valuesOf, type PartProps, type PolicyValues } from './values';

const topics = ['sla'];

export default function PolicyPage(): ReactNode {
  const policy = useEndpoint(slaEndpoints.getSlaPolicy, {}, { topics, kept: false });
  return <Loaded query={policy}>{(loaded) => <PolicyForm policy={loaded} />}</Loaded>;
}

function PolicyForm({ policy }: { policy: SlaPolicy }): ReactNode {
  const form = useForm({
    schema: policyFormSchema,
    initial: useMemo(() => valuesOf(policy), [policy]),
    version: policy.version,
    onSubmit: (valid, { version }) =>
      change(slaEndpoints.saveSlaPolicy, { body: { ...valid, version } }, { topics, done: 'SLA saved' }),
  });
  useLeaveGuard(form);
  const errors = (isRefusal(form.error) && form.error.body.fields) || {};
  const part = <Name extends keyof PolicyValues>(name: Name): PartProps<PolicyValues[Name]> => ({
    ...form.field(name),
    errorAt: (path) => errors[path ? `${name}.${path}` : name],
  });
  return (
    <Body width="form">
      <Stack gap="xl">
        <Group>
          <Toggle
            label="Use SLA targets"
            detail={`Tickets get a due time, and a warning comes at ${slaLimits.warnAt * 100}% of each target.`}
            {...form.field('enabled')}
          />
        </Group>
        <Targets {...part('targets')} />
        <BusinessHours {...part('week')} />
        <Holidays {...part('holidays')} />
      </Stack>
      <Notice
        tone="error"
        message={Object.keys(errors).length > 0 ? 'Not saved: see what is marked above' : form.problem}
      />
      <Button label="Save" look="primary" busy={form.busy} disabled={useOffline()} onPress={form.submit} />
    </Body>
  );
}
