import { create as disposition } from 'content-disposition';
import type { FastifyInstance } from 'fastify';
import { reportCsv, reportEndpoints } from '@desk/core/api/reports';
import { found } from '@desk/core/model/refusal';
import { reportFileName, type ReportQuery } from '@desk/core/model/report';
import { csvFile, csvType } from '../../csv/write-csv';
import type { Desk } from '../../desk/desk';
import { serve, type Route } from '../../http/route';
import { buildReport } from './build-report';
import { rowsOf } from './report-rows';

export const reportRoutes: Route[] = serve(reportEndpoints, {
  getReport: ({ read, query }) => buildReport(read, query),
});

export function mountReportCsv(http: FastifyInstance, desk: Desk): void {
  const { path, access, query: querystring } = reportCsv;
  const about = {
    operationId: 'downloadReport',
    summary: 'The report as a CSV file',
    security: [{ bearer: [] }],
  };
  http.get<{ Querystring: ReportQuery }>(
    path,
    { config: { access }, schema: { ...about, querystring } },
    async ({ caller, query }, reply) => {
      const report = await buildReport(desk.read(found(caller).workspace.id), query);
      return reply
        .type(csvType)
        .headers({ 'content-disposition': disposition(reportFileName(report)), 'cache-control': 'no-store' })
        .send(csvFile(rowsOf(report, query)));
    },
  );
}
