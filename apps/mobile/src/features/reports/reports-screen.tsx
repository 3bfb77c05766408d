import { useIsFocused } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { pathOf } from '@desk/core/api/client';
import { reportCsv, reportEndpoints } from '@desk/core/api/reports';
import { reportFileName, type Report, type ReportQuery } from '@desk/core/model/report';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { saveFile } from '../../data/downloads';
import { useEndpoint } from '../../data/queries';
import type { ScreenProps } from '../../navigation/place';
import { deviceTimeZone } from '../../platform/device';
import { IconButton } from '../../ui/button';
import { Segmented } from '../../ui/choice';
import { capitalized, useNow } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { PullToRefresh } from '../../ui/pull-to-refresh';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useIsDesktop, widths } from '../../ui/tokens';
import { Chart } from './chart';
import { FigureGrid, FigureTable } from './figures';
import { Filters } from './filters';
import { charts } from './measures';
import type { ReportParams } from './places';
import { queryOf } from './ranges';
import { daysInWords, periodInWords } from './wording';

export default function ReportsScreen({ params, setParams }: ScreenProps<ReportParams>): ReactNode {
  const query = queryOf(params, useNow(), deviceTimeZone());
  // It is counted anew on coming back, and not for each ticket, which on a busy desk would be every second.
  const report = useEndpoint(
    reportEndpoints.getReport,
    { query },
    { topics: ['members'], enabled: useIsFocused() },
  );
  const download = useAction(downloadCsv);
  const offline = useOffline();
  return (
    <Screen
      title="Reports"
      actions={
        <IconButton
          label="Download CSV"
          icon={Download}
          color="accent"
          busy={download.busy}
          disabled={offline || !report.data}
          onPress={() => report.data && download.run([report.data, query])}
        />
      }
    >
      <Filters {...{ params, setParams }} report={report.data} />
      <Divider />
      <Loaded query={report}>
        {(loaded) => (
          <ScrollView
            refreshControl={<PullToRefresh refreshing={false} refresh={report.refetch} />}
            contentContainerStyle={{ padding: space.l, paddingBottom: space.xxl }}
          >
            <ReportBody key={JSON.stringify(query)} report={loaded} />
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

function ReportBody({ report }: { report: Report }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const wide = (width - (useIsDesktop() ? widths.sidebar : 0)) / fontScale >= widths.reading;
  const [byAgent, setByAgent] = useState(true);
  const { interval } = report;
  const rows = byAgent
    ? report.agents.map((agent) => ({ key: agent.uid ?? '', name: agent.name, figures: agent }))
    : report.periods.map((period) => ({
        key: period.from,
        name: periodInWords(period, interval),
        figures: period,
      }));
  const tables = [
    { value: true, label: 'By agent' },
    { value: false, label: `By ${interval}` },
  ];
  return (
    <Stack gap="xl">
      <Stack gap="m">
        <FigureGrid large wide={wide} figures={report.total} />
        <Text size="caption" color="muted">
          {daysInWords(report)}, in {report.timeZone}. Times are medians and run day and night. Spam and
          merged tickets are left out.
        </Text>
      </Stack>
      <Divider />
      <View
        style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xxl }}
      >
        {charts.map((kind) => (
          <View key={kind.title} style={{ width: wide ? '48%' : '100%' }}>
            <Chart kind={kind} report={report} />
          </View>
        ))}
      </View>
      <Divider />
      <Stack gap="m">
        <View style={{ maxWidth: widths.list }}>
          <Segmented label="Table" choices={tables} value={byAgent} onChange={setByAgent} />
        </View>
        <FigureTable heading={byAgent ? 'Agent' : capitalized(interval)} rows={rows} wide={wide} />
      </Stack>
    </Stack>
  );
}

async function downloadCsv([report, query]: [Report, ReportQuery]): Promise<void> {
  await saveFile(pathOf(reportCsv, { query }), { name: reportFileName(report), contentType: 'text/csv' });
}
