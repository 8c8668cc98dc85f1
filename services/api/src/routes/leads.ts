import { createTranslators } from '@windoor/locales';
import type { FastifyInstance } from 'fastify';
import { addFollowUp, readTimeline } from '../features/leads/follow-ups';
import { importLeads } from '../features/leads/import/import-leads';
import { readLeadFile } from '../features/leads/import/lead-file';
import { assignLead, getLead, listLeads, saveLead, setLeadStatus } from '../features/leads/leads';
import { languageOfRequest } from '../plugins/errors';
import { serve, serveInTransaction } from './serve';

const translators = createTranslators({});

export function leadRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'listLeads', (context, { query }) => listLeads(context, query));
  serveInTransaction(app, 'getLead', (context, { params }) => getLead(context, params.id));
  serveInTransaction(app, 'saveLead', (context, { params, body }) =>
    saveLead(context, params.id, body),
  );
  serve(app, 'importLeads', async ({ file, query, request, transact }) => {
    const t = translators[languageOfRequest(request)];
    const rows = await readLeadFile(file, t);
    return transact((context) => importLeads(context, rows, { ...query, t }));
  });
  serveInTransaction(app, 'setLeadStatus', (context, { params, body }) =>
    setLeadStatus(context, params.id, body),
  );
  serveInTransaction(app, 'assignLead', (context, { params, body }) =>
    assignLead(context, params.id, body.assigneeId),
  );
  serveInTransaction(app, 'addFollowUp', (context, { params, body }) =>
    addFollowUp(context, params.id, params.followUpId, body),
  );
  serveInTransaction(app, 'getLeadTimeline', (context, { params }) =>
    readTimeline(context, params.id),
  );
}
