import { reportQuerySchema, reportSchema } from '../model/report';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const reportEndpoints = {
  getReport: {
    method: 'GET',
    path: '/api/report',
    summary: 'Tickets created and resolved, backlog, times, SLA and ratings, by period and by agent',
    access: gates.readReports,
    query: reportQuerySchema,
    response: reportSchema,
  },
} satisfies Endpoints;

/** The same report as a file. */
export const reportCsv = { ...reportEndpoints.getReport, path: '/api/report.csv' };
