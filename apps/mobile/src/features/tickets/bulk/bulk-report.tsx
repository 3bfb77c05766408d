import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { replace } from '../../../navigation/navigate';
import { Button, IconButton } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { highlight, useQueue } from '../list/queue';
import { ticketPlace } from '../places';
import { useAsking, type Report } from './asking';

const dismiss = (): void => useAsking.setState({ report: undefined });
const showResults = (showsResults: boolean): void => useAsking.setState({ showsResults });

/** What came of a bulk change. It stays until the member moves on. Refusals come first, and open by themselves. */
export default function BulkReport({ report: { summary, results } }: { report: Report }): ReactNode {
  const open = useAsking(({ showsResults, question }) => showsResults && !question);
  const refused = results.filter(({ refusal }) => refusal);
  useEffect(() => useQueue.subscribe((now, before) => now.key !== before.key && dismiss()), []);
  return (
    <>
      <Notice
        banner
        message={summary}
        {...(refused.length > 0 ? { tone: 'warning' } : { icon: CircleCheck })}
      >
        <Button look="quiet" label="Details" onPress={() => showResults(true)} />
        <IconButton label="Dismiss" icon={X} onPress={dismiss} />
      </Notice>
      {open && (
        <Sheet flush title={summary} onClose={() => showResults(false)}>
          {[...refused, ...results.filter(({ refusal }) => !refusal)].map(({ ticket, refusal }) => (
            <Row
              key={ticket.id}
              leads
              icon={refusal ? CircleAlert : CircleCheck}
              color={refusal ? 'urgent' : 'resolved'}
              title={`#${ticket.number} ${ticket.subject}`}
              detail={refusal ?? 'Done'}
              onPress={() => {
                showResults(false);
                highlight(undefined);
                replace(ticketPlace, { id: ticket.id });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
